import { WatchesScreen } from '../../features/seat-watches/watches-screen';

export default WatchesScreen;
