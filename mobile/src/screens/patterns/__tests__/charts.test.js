import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { press, renderSignedInApp } from '../../../../../dev/testing/renderApp';
import { palettes } from '../../../theme';
import { formatShortDate } from '../../../utils/formatDate';
import MeasuredSvg from '../charts/MeasuredSvg';
import Timeline from '../charts/Timeline';
import WeekChart from '../charts/WeekChart';

const { good, hard } = palettes.dark;

/** Lays `Chart` out for one good entry and two hard ones, each in its own week. */
async function renderPaths(Chart) {
  const entries = [5, 1, 2].map((feeling, index) => ({
    text: 'A moment',
    daysAgo: index * 10,
    feeling,
    dimension: 'trust',
    kind: 'did',
  }));
  await renderSignedInApp({ diaries: [{ name: 'Daniel', entries }] });
  await press('Patterns', 'tab');
  const chart = screen.UNSAFE_getByType(Chart);
  const [container] = chart.findByType(MeasuredSvg).children;
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 254 } } });
  return chart.findAllByType(Path).map(({ props }) => props);
}

test('the week chart draws one bar for each week and rating that has days', async () => {
  const paths = await renderPaths(WeekChart);
  expect(paths.map(({ fill }) => fill)).toEqual([good, hard, hard]);
});

test('the timeline draws a mark for each entry, in the colour of its feeling', async () => {
  const paths = await renderPaths(Timeline);
  expect(paths.map(({ fill, d }) => [fill, d.match(/M/g).length])).toEqual([
    [good, 1],
    [hard, 2],
  ]);
});

test('the timeline draws good days round and hard days square, as its legend does', async () => {
  const paths = await renderPaths(Timeline);
  const topSideLengths = paths.map(({ d }) => Number(d.match(/h([\d.]+)/)[1]));
  expect(topSideLengths).toEqual([0, 4]);
});

test('the timeline labels its start and end', async () => {
  await renderPaths(Timeline);
  const timeline = screen.UNSAFE_getByType(Timeline);
  expect(
    within(timeline).getByText(formatShortDate(timeline.props.range.fromDate)),
  ).toBeOnTheScreen();
  expect(within(timeline).getByText('Today')).toBeOnTheScreen();
});
