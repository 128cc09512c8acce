import { ApplicationsScreen } from '../../../features/applications/applications-screen';

export default ApplicationsScreen;
