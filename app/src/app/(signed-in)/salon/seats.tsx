import { SeatsScreen } from '../../../features/salon-setup/seats-screen';

export default SeatsScreen;
