import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PacketScopeKind } from '../domain/packet';
import type { BranchPath, Lifecycle } from '../domain/records';

/** Routes carry IDs, never records. The filter and the selection are in their stores. */
export type AppRoutes = {
  Dashboard: undefined;
  FlagList: { shouldFocusSearch: boolean } | undefined;
  FlagEditor: { flagId: string; shouldFocusOwner?: boolean } | undefined;
  FlagDetail: { flagId: string };
  ChangeState: { flagId: string; target?: Lifecycle };
  DecisionForm: { flagId: string };
  DependencyForm: { flagId: string };
  BranchTestForm: { flagId: string; path: BranchPath };
  DecisionLog: undefined;
  Import: undefined;
  Restore: undefined;
  Packet: { scopeKind: PacketScopeKind } | undefined;
  Export: { scopeKind: PacketScopeKind; includesLog: boolean; includesNotice: boolean };
  Compare: undefined;
  PlateLibrary: undefined;
  Plate: { plateId: number };
  Settings: undefined;
};

export type ScreenProps<Route extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Route>;
