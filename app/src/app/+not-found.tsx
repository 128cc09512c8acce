import { NotFoundScreen } from '../features/navigation/fallback-screens';

export default NotFoundScreen;
