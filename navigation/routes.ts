import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlacementQuery } from '@/domain/placementQuery';
import type { ExternalFile } from '@/services/platform';

export type AuditsStackParams = {
  AuditList: undefined;
  /** With `parentAuditId`, the file is saved as the next revision and compared with its parent. */
  Analysis: { file: ExternalFile; parentAuditId?: string };
  ProofBoard: { auditId: string };
  Placements: { auditId: string; imageKey?: string };
  /** `query` is the list that Previous and Next step through. It defaults to paint order. */
  PlacementDetail: { auditId: string; paintOrder: number; query?: PlacementQuery };
  /** `paintOrder` is the placement to emphasize. */
  PageView: { auditId: string; pageIndex: number; paintOrder?: number };
  Notes: { auditId: string };
  Comparison: { oldAuditId: string; newAuditId: string };
};

export type SettingsStackParams = {
  SettingsHome: undefined;
  Licenses: undefined;
};

export type TabParams = {
  Audits: NavigatorScreenParams<AuditsStackParams> | undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type AuditsScreenProps<RouteName extends keyof AuditsStackParams> = NativeStackScreenProps<
  AuditsStackParams,
  RouteName
>;

export type SettingsScreenProps<RouteName extends keyof SettingsStackParams> =
  NativeStackScreenProps<SettingsStackParams, RouteName>;
