import { useCallback, useEffect, useState } from 'react';
import { logDoses, type DoseLog } from '../../actions/doseActions';
import type { Dose } from '../../domain/dose/dose';
import type { Instant } from '../../domain/time/instant';
import { useShowLogs } from '../../queries/useWeekDoses';
import { useServices } from '../../services/ServicesContext';
import { useDoseFeedback } from '../doses/useDoseFeedback';
import type { DayKind } from './dayItems';

/** Logs doses that share one scheduled time. */
export type LogHandler = (doses: readonly Dose[], status: DoseLog['status']) => void;

export interface TimeQuestion {
  doses: readonly Dose[];
  status: 'taken' | 'late';
}

interface DoseLogging {
  requestLog: LogHandler;
  heldDoseIds: ReadonlySet<string>;
  /** The doses for which the user is being asked when they were taken. */
  timeQuestion: TimeQuestion | null;
  setTimeQuestion: (question: TimeQuestion | null) => void;
  answerTimeQuestion: (question: TimeQuestion, takenAt: Instant) => void;
}

/** No row moves until the taps have paused this long, so a double tap cannot reach the next card. */
const HOLD_DURATION_MS = 1200;
const NO_DOSE_IDS: ReadonlySet<string> = new Set();

/** `onBeforeCollapse` must be stable. It runs just before the logged cards shrink. */
export function useDoseLogging(dayKind: DayKind, onBeforeCollapse: () => void): DoseLogging {
  const services = useServices();
  const feedback = useDoseFeedback();
  const showLogs = useShowLogs();
  const [heldDoseIds, setHeldDoseIds] = useState(NO_DOSE_IDS);
  const [timeQuestion, setTimeQuestion] = useState<TimeQuestion | null>(null);

  useEffect(() => {
    if (heldDoseIds.size === 0) return;
    const timeout = setTimeout(() => {
      onBeforeCollapse();
      setHeldDoseIds(NO_DOSE_IDS);
    }, HOLD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [heldDoseIds, onBeforeCollapse]);

  const writeLog = useCallback(
    async (doses: readonly Dose[], log: DoseLog): Promise<void> => {
      const scheduledAt = Math.max(...doses.map((dose) => dose.scheduledAt));
      if (!(await feedback.confirmIfEarly(scheduledAt, log.takenAt ?? services.clock.getNow()))) return;
      await logDoses(services, doses, log).then((changes) => {
        showLogs(changes);
        setHeldDoseIds((ids) => new Set([...ids, ...changes.map(({ doseId }) => doseId)]));
        feedback.showUndo(changes);
      }, feedback.showFailure);
    },
    [feedback, services, showLogs],
  );

  const requestLog = useCallback<LogHandler>(
    (doses, status) => {
      if (dayKind === 'earlier' && status !== 'missed') setTimeQuestion({ doses, status });
      else void writeLog(doses, { status });
    },
    [dayKind, writeLog],
  );

  function answerTimeQuestion({ doses, status }: TimeQuestion, takenAt: Instant): void {
    setTimeQuestion(null);
    void writeLog(doses, { status, takenAt });
  }

  return { requestLog, heldDoseIds, timeQuestion, setTimeQuestion, answerTimeQuestion };
}
