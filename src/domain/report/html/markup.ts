import { formatStrength } from '../../medication/quantity';

/** HTML that is safe to insert as it is. Only the `markup` tag creates it. */
export interface Markup {
  readonly source: string;
}

type Content = string | number | Markup | readonly Markup[] | false;

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

function escapeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function toSource(content: Content): string {
  if (typeof content === 'string') return content.replace(SPECIAL_CHARACTER_PATTERN, escapeCharacter);
  if (typeof content === 'number') return String(content);
  if (content === false) return '';
  return 'source' in content ? content.source : content.map((item) => item.source).join('');
}

/** A template tag that escapes every string that it interpolates. `false` yields nothing. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = literals[0] ?? '';
  contents.forEach((content, index) => {
    source += toSource(content) + (literals[index + 1] ?? '');
  });
  return { source };
}

/** Isolates user text, so that a right-to-left run cannot reorder the numbers around it. */
export function renderUserText(text: string): Markup {
  return markup`<bdi>${text}</bdi>`;
}

/** Renders user text as a paragraph in its own direction, with its line breaks, or nothing for the empty string. */
export function renderUserParagraph(text: string, label = ''): Markup | false {
  if (text === '') return false;
  return label === ''
    ? markup`<p class="typed" dir="auto">${text}</p>`
    : markup`<p class="typed"><span class="quiet">${label}</span> ${renderUserText(text)}</p>`;
}

export function renderTitle({ name, strength }: { name: string; strength: string }): Markup {
  return markup`<b><bdi>${name}</bdi></b> <bdi class="strength">${formatStrength(strength)}</bdi>`;
}
