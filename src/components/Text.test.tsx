import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Text } from './Text';

function renderText(variant, fontScale) {
  render(
    <ThemeProvider fontScale={fontScale}>
      <Text variant={variant}>Warfarin</Text>
    </ThemeProvider>,
  );
  return screen.getByText('Warfarin');
}

it('leaves scaling to the system when the theme has no fontScale', () => {
  const text = renderText('body', undefined);

  expect(text).toHaveStyle({ fontSize: 17 });
  expect(text).toHaveProp('allowFontScaling', true);
});

it("applies the theme's fontScale in place of the system's", () => {
  const text = renderText('body', 2);

  expect(text).toHaveStyle({ fontSize: 34 });
  expect(text).toHaveProp('allowFontScaling', false);
});

it('caps the scale of a screen title', () => {
  expect(renderText('screenTitle', 2)).toHaveStyle({ fontSize: 42.5 });
});
