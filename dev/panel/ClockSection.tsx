import { useState, type ReactElement } from 'react';
import { addDays } from '../../src/domain/time/calendarDate';
import { HOUR_MS, MINUTE_MS, toInstant, toLocalDateTime } from '../../src/domain/time/instant';
import type { PreviewHandle } from '../previewHandle';
import { Checkbox, Section } from './controls';

export function ClockSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const { clock, notificationSystem } = preview;
  const { date, time } = toLocalDateTime(clock.getNow());
  // Typed text applies on submit, because each intermediate value would deliver the reminders up to it.
  const [typedText, setTypedText] = useState<string | null>(null);
  const hasNextReminder = notificationSystem.listPending().some(({ firesAt }) => firesAt !== null);
  const steps = {
    '+10 min': () => clock.advanceBy(10 * MINUTE_MS),
    '+1 hour': () => clock.advanceBy(HOUR_MS),
    '+1 day': () => clock.setNow(toInstant({ date: addDays(date, 1), time })),
    'Real time': clock.resetToRealTime,
  };

  function applyTypedText(): void {
    if (typedText !== null) clock.setNow(typedText);
    setTypedText(null);
  }

  return (
    <Section title="Clock">
      <form className="button-row" action={applyTypedText}>
        <input
          type="datetime-local"
          aria-label="Date and time"
          required
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          value={typedText ?? `${date}T${time}`}
          onChange={({ target }) => setTypedText(target.value)}
        />
        <button className="button" disabled={typedText === null}>
          Set
        </button>
      </form>
      <div className="button-row">
        {Object.entries(steps).map(([label, applyStep]) => (
          <button key={label} className="button" onClick={applyStep}>
            {label}
          </button>
        ))}
      </div>
      <button className="button primary" disabled={!hasNextReminder} onClick={preview.advanceToNextReminder}>
        Advance to the next reminder
      </button>
      <Checkbox label="Clock is running" isChecked={clock.getState().isRunning} onChange={clock.setRunning} />
    </Section>
  );
}
