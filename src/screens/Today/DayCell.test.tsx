import { screen } from '@testing-library/react-native';
import { loadSampleHousehold } from '../../../dev/sampleHousehold';
import { createPhoneServices, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/screenActions';
import { DayCell } from './DayCell';

it('ignores the layout event of a row that the list no longer has', async () => {
  const services = createPhoneServices();
  await loadSampleHousehold(services);
  await renderApp(services);
  const lastCell = screen.UNSAFE_getAllByType(DayCell).find(({ props }) => props.index === 15);
  const { onLayout } = lastCell.children[0].props;

  await press('Leo', 'radio');

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 80 } } })).not.toThrow();
});
