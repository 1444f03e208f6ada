import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlacementQuery } from '@/domain/placementQuery';
import type { ExternalFile } from '@/services/platform';

export type AuditsStackParams = {
  AuditList: undefined;
  /** With `parentAuditId`, the file is saved as the next revision and compared with its parent. */
  Analysis: { file: ExternalFile; parentAuditId?: string };
  ProofBoard: { auditId: string };
  Placements: { auditId: string };
  /** The placements of the image that `query.imageKey` names. */
  ImagePlacements: { auditId: string; query: Required<PlacementQuery> };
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

const TAB_ROOT_ROUTES: (keyof AuditsStackParams | keyof SettingsStackParams)[] = [
  'AuditList',
  'SettingsHome',
];

export function isTabRootRoute(routeName: string): boolean {
  return TAB_ROOT_ROUTES.some((rootName) => rootName === routeName);
}
