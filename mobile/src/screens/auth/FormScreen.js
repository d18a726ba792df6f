import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';

/** The frame of an account screen: a title, one paragraph, and scrolling content. */
export default function FormScreen({ title, intro, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenBody>
        {intro && <Typography color="secondary">{intro}</Typography>}
        {children}
      </ScreenBody>
    </Screen>
  );
}
