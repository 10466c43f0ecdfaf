import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { HtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebViewProps() {
  render(<HtmlPreview label="Report" html="<p>Mom</p>" />);
  return WebView.mock.lastCall[0];
}

it('shows the HTML with scripts disabled', () => {
  expect(renderWebViewProps()).toMatchObject({
    accessibilityLabel: 'Report',
    source: { html: '<p>Mom</p>' },
    javaScriptEnabled: false,
  });
});

it('routes every URL to the handler, so that none opens in the browser', () => {
  expect(renderWebViewProps().originWhitelist).toEqual(['*']);
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///documents/photos/a.jpg', false],
  ['tel:911', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
