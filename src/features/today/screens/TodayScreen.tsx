import {ScreenContainer} from '@shared/components';
import {TodayHeader} from '../components/TodayHeader';

export function TodayScreen() {
  return <ScreenContainer isTab header={<TodayHeader />} children={null} />;
}
