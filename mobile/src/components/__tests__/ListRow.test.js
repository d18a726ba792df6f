import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FixedAppearance } from '../../context/AppearanceContext';
import ListRow from '../ListRow';

test('at 200% text size a value is not truncated to one line', () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 2 } });

  render(
    <FixedAppearance mode="dark">
      <ListRow title="Region" value="United States" />
    </FixedAppearance>,
  );

  expect(screen.getByText('United States')).not.toHaveProp('numberOfLines');
});
