import type { Bounds, LatLon } from './geo';
import type { LineKind, RecordKind } from './records';

export type TabParams = {
  Map: undefined;
  Library: { kind?: RecordKind } | undefined;
  Record: undefined;
  Account: undefined;
};

type TabTarget = { [T in keyof TabParams]: { screen: T; params?: TabParams[T] } }[keyof TabParams];

/** Parameters are flat, since on the desktop they live in the URL. */
export type StackParams = {
  Tabs: TabTarget | undefined;
  SignIn: undefined;
  Upgrade: { product?: string } | undefined;
  Search: undefined;
  LineDetail: { kind: LineKind; id: string };
  Follow: { kind: LineKind; id: string };
  RouteEditor: { id?: string } | undefined;
  MarkerEditor: ({ id?: string } & Partial<LatLon>) | undefined;
  PolygonEditor: { id?: string } | undefined;
  OfflineRegions: undefined;
  /** With `kind` and `id`, the download is a corridor along that line. */
  RegionEditor: ({ kind?: LineKind; id?: string } & Partial<Bounds>) | undefined;
};
