import { ChangeEmailScreen } from '../../../features/account/change-email-screen';

export default ChangeEmailScreen;
