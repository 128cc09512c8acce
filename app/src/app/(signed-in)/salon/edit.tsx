import { EditSalonScreen } from '../../../features/salon-setup/edit-salon-screen';

export default EditSalonScreen;
