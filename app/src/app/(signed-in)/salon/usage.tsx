import { UsageScreen } from '../../../features/usage/usage-screen';

export default UsageScreen;
