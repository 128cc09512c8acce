import { EditProfileScreen } from '../../../features/profiles/edit-profile-screen';

export default EditProfileScreen;
