import Screen from '../Screen';
import ScreenBody from '../ScreenBody';
import ScreenHeader from '../ScreenHeader';
import Typography from '../Typography';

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
