import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import TabHeader from '../../components/TabHeader';
import Typography from '../../components/Typography';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import AccountSection from '../account/AccountSection';
import PlanCard from '../subscription/PlanCard';
import DiarySection from './DiarySection';
import SafetySection from './SafetySection';

export default function SettingsScreen() {
  const { appVersion } = useServices();
  return (
    <Screen>
      <TabHeader title={strings.settings.title} />
      <ScreenBody>
        <PlanCard />
        <SafetySection />
        <DiarySection />
        <AccountSection />
        <Typography variant="caption" color="caption" isCentered>
          {strings.settings.version(appVersion)}
        </Typography>
      </ScreenBody>
    </Screen>
  );
}
