import { BlockedContactsScreen } from '../../../features/moderation/blocked-contacts-screen';

export default BlockedContactsScreen;
