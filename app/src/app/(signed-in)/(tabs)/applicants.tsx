import { ApplicantsScreen } from '../../../features/applications/applicants-screen';

export default ApplicantsScreen;
