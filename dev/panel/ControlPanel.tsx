import type { ReactElement } from 'react';
import type { PreviewHandle } from '../previewHandle';
import { SAMPLES } from '../sampleRegistry';
import { FAILURE_KINDS, FAILURE_LABELS } from '../settings';
import type { UrlParameters } from '../urlParameters';
import { usePreviewChanges } from '../usePreviewChanges';
import { ClockSection } from './ClockSection';
import { Checkbox, Section, Select } from './controls';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';

const TEXT_SIZE_OPTIONS: Record<string, string> = { '100%': '100%', '130%': '130%', '160%': '160%', '200%': '200%' };
const REGION_OPTIONS: Record<string, string> = { US: 'United States', GB: 'United Kingdom', DE: 'Germany' };

interface SectionProps {
  preview: PreviewHandle;
}

function DataSection({ preview }: SectionProps): ReactElement {
  const replaceData = (parameters: UrlParameters) => () => preview.restart(parameters);
  return (
    <Section title="Data">
      <p className="muted">A sample or a reset replaces everything in the preview.</p>
      <div className="button-row">
        {Object.entries(SAMPLES).map(([sample, { label }], index) => (
          <button key={sample} className={index === 0 ? 'button primary' : 'button'} onClick={replaceData({ sample })}>
            {label}
          </button>
        ))}
        <button className="button" onClick={replaceData({ reset: true })}>
          Reset
        </button>
      </div>
    </Section>
  );
}

function PhoneSection({ preview }: SectionProps): ReactElement {
  const { updateSettings, restart } = preview;
  const settings = preview.getSettings();
  return (
    <Section title="Phone">
      <Select
        label="Reminder rules"
        value={settings.os}
        options={{ ios: 'iOS', android: 'Android' }}
        onChange={(os) => restart({ os })}
      />
      <Select
        label="Theme"
        value={settings.theme}
        options={{ system: 'As the browser', light: 'Light', dark: 'Dark' }}
        onChange={(theme) => updateSettings({ theme })}
      />
      <Select
        label="Text size"
        value={`${Math.round(settings.fontScale * 100)}%`}
        options={TEXT_SIZE_OPTIONS}
        onChange={(percentage) => updateSettings({ fontScale: parseInt(percentage, 10) / 100 })}
      />
      <Select
        label="Region"
        value={settings.region}
        options={REGION_OPTIONS}
        onChange={(region) => restart({ region })}
      />
      <Checkbox label="24-hour clock" isChecked={settings.clock24} onChange={(clock24) => restart({ clock24 })} />
      <div className="button-row">
        <button className="button" onClick={() => preview.runInBackground(() => undefined)}>
          Leave and return
        </button>
        <button className="button" onClick={() => restart()}>
          Restart the app
        </button>
      </div>
    </Section>
  );
}

function FailuresSection({ preview }: SectionProps): ReactElement {
  return (
    <Section title="Failures">
      <div className="checkbox-grid">
        {FAILURE_KINDS.map((kind) => (
          <Checkbox
            key={kind}
            label={FAILURE_LABELS[kind]}
            isChecked={preview.getSettings().failure.includes(kind)}
            onChange={(isFailing) => preview.setFailure(kind, isFailing)}
          />
        ))}
      </div>
      <small className="muted">“Database open” and “Newer database” apply after a restart.</small>
    </Section>
  );
}

export function ControlPanel({ preview }: SectionProps): ReactElement {
  usePreviewChanges(preview);
  return (
    <div className="panel">
      <DataSection preview={preview} />
      <ClockSection preview={preview} />
      <NotificationsSection preview={preview} />
      <PhoneSection preview={preview} />
      <PermissionsSection preview={preview} />
      <FailuresSection preview={preview} />
    </div>
  );
}
