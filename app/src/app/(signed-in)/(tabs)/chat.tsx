import { ThreadsScreen } from '../../../features/chat/threads-screen';

export default ThreadsScreen;
