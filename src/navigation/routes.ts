import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DoseFocus } from '../actions/reminders/handleResponse';
import type { DoseReference } from '../domain/dose/dose';
import type { Photo } from '../domain/medication/photo';
import type { MedicationPrefill } from '../domain/medication/prefill';
import type { ReportRequest } from '../domain/report/reportRequest';

/* eslint-disable @typescript-eslint/no-namespace -- React Navigation types its root through a global namespace. */

export type PeopleStackParams = {
  PeopleList: undefined;
  PersonProfile: { personId: string };
};

export type TabParams = {
  Today: { focus?: DoseFocus } | undefined;
  People: NavigatorScreenParams<PeopleStackParams> | undefined;
  Reports: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DoseDetail: { dose: DoseReference };
  /** Without `doseId`, logs a new dose. */
  AsNeededDose: { medicationId: string; doseId?: string };
  /** Without `personId`, adds a person. */
  PersonEdit: { personId?: string } | undefined;
  AddMedication: { personId: string };
  CatalogSearch: { personId: string };
  LabelScan: { personId: string };
  /** Without `medicationId`, adds a medication. `shouldRestoreDraft` reopens the form that a restart interrupted. */
  MedicationEdit: {
    personId: string;
    medicationId?: string;
    prefill?: MedicationPrefill;
    shouldRestoreDraft?: boolean;
  };
  MedicationDetail: { medicationId: string };
  PhotoViewer: { photos: Pick<Photo, 'filePath' | 'kind'>[]; initialIndex: number };
  ReportPreview: { request: ReportRequest };
  ReminderCheck: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
