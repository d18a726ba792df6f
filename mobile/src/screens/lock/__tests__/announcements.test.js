import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CoveredContext } from '../../../context/CoveredContext';
import useAnnouncement from '../../../hooks/useAnnouncement';

const MESSAGE = 'Wren replied: “He cancelled again”';
let announce;

function Announcer() {
  useAnnouncement(MESSAGE);
  return null;
}

const buildTree = (isCovered) => (
  <CoveredContext value={isCovered}>
    <Announcer />
  </CoveredContext>
);

beforeEach(() => {
  announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
});

test('a covered screen announces nothing', () => {
  render(buildTree(true));

  expect(announce).not.toHaveBeenCalled();
});

test('a message that arrived while covered is announced once uncovered', () => {
  render(buildTree(true));

  screen.rerender(buildTree(false));

  expect(announce.mock.calls).toEqual([[MESSAGE]]);
});

test('a message is not repeated when the screen is covered and uncovered', () => {
  render(buildTree(false));

  screen.rerender(buildTree(true));
  screen.rerender(buildTree(false));

  expect(announce).toHaveBeenCalledTimes(1);
});
