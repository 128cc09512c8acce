import { ProfileScreen } from '../../../features/profiles/profile-screen';

export default ProfileScreen;
