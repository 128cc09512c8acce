import { CalendarFeedScreen } from '../../../features/calendar-feed/calendar-feed-screen';

export default CalendarFeedScreen;
