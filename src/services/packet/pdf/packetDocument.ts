import type { DashboardSummary } from '../../../domain/dashboardSummary';
import type { PacketOptions, PacketScope } from '../../../domain/packet';
import type { Decision } from '../../../domain/records';
import type { ScoredFlag } from '../../../domain/scoredFlag';
import type { RegisterState } from '../../../store/registerStore';

/** The input of every part of the PDF. */
export interface PacketDocument {
  /** The whole register: links and warnings can involve flags outside the scope. */
  state: RegisterState;
  scope: PacketScope;
  options: PacketOptions;
  /** The flags in scope, in key order. */
  scoredFlags: ScoredFlag[];
  flagIds: ReadonlySet<string>;
  decisions: Decision[];
  summary: DashboardSummary;
}
