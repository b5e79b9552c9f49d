import { describe, expect, it } from 'vitest';

import { t } from '../../i18n';
import { escapeMarkdown, questionsFrom, withProvidersLine } from '..';

describe('a reply', () => {
  it('ends with the providers line once, even if the model wrote it too', () => {
    expect(withProvidersLine(withProvidersLine('Hello. '))).toBe(`Hello.\n\n${t('assistant.providersLine')}`);
  });

  it('is saved as the questions that it lists', () => {
    const reply = withProvidersLine('### Bring\n- The card\n\n### Ask\n1. **Who** do we call?\n* When do we return?');
    expect(questionsFrom(reply, 'Prepare for my next visit')).toEqual(['Who do we call?', 'When do we return?']);
  });

  it('is saved whole, without its markup or the providers line, when it lists none', () => {
    expect(questionsFrom(withProvidersLine('### Track\n- **Sleep:** hours'))).toEqual(['Track\n- Sleep: hours']);
  });

  it('is saved as the caregiver’s own question when that was for a provider', () => {
    expect(questionsFrom('I can’t say.', 'Can we skip a dose?')).toEqual(['Can we skip a dose?']);
  });

  it('gives a typed name back unchanged', () => {
    const name = '**B12** <b 100%_ [x](y) a\\b __';
    expect(questionsFrom(`- Is ${escapeMarkdown(name)} due?`)).toEqual([`Is ${name} due?`]);
  });
});
