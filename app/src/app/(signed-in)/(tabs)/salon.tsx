import { SalonTabScreen } from '../../../features/salon-setup/salon-tab-screen';

export default SalonTabScreen;
