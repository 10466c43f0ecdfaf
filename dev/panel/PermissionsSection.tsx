import type { ReactElement } from 'react';
import type { NotificationPermissions } from '../../src/services/notificationScheduler';
import type { PreviewHandle } from '../previewHandle';
import { Checkbox, Section, Select } from './controls';

const PERMISSION_OPTIONS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

export function PermissionsSection({ preview }: { preview: PreviewHandle }): ReactElement {
  const { notificationSystem, runInBackground, updateSettings } = preview;
  const { permissions, permissionAnswer } = notificationSystem.getState();
  const settings = preview.getSettings();
  const setPermissions = (changes: Partial<NotificationPermissions>): void =>
    runInBackground(() => notificationSystem.setPermissions(changes));

  return (
    <Section title="Permissions">
      <Select
        label="Notifications"
        value={permissions.notifications}
        options={PERMISSION_OPTIONS}
        onChange={(notifications) => setPermissions({ notifications })}
      />
      <Select
        label="Camera"
        value={settings.camera}
        options={{ ...PERMISSION_OPTIONS, blocked: 'Blocked' }}
        onChange={(camera) => runInBackground(() => updateSettings({ camera }))}
      />
      <Select
        label="When asked"
        value={permissionAnswer}
        options={{ granted: 'Allow', denied: 'Deny' }}
        onChange={notificationSystem.setPermissionAnswer}
      />
      <Select
        label="Unlocking"
        value={settings.authentication}
        options={{ prompt: 'Ask each time', success: 'Succeeds', failed: 'Fails', unavailable: 'No passcode' }}
        onChange={(authentication) => updateSettings({ authentication })}
      />
      {settings.os === 'android' && (
        <div className="checkbox-grid">
          <Checkbox
            label="Exact alarms"
            isChecked={permissions.canScheduleExactAlarms}
            onChange={(canScheduleExactAlarms) => setPermissions({ canScheduleExactAlarms })}
          />
          <Checkbox
            label="Channel blocked"
            isChecked={permissions.isChannelBlocked}
            onChange={(isChannelBlocked) => setPermissions({ isChannelBlocked })}
          />
        </div>
      )}
    </Section>
  );
}
