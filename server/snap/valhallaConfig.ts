import { SNAP_MAX_LEG_M, SNAP_MAX_OFFSET_M } from '@/types/geoApi';

const hierarchyLimits = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};
const costingLimits = {
  max_distance: 2 * SNAP_MAX_LEG_M,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/**
 * Valhalla's own generator for this needs Python. It insists on limits for services that are
 * never called here, which is why several are zero.
 */
export function valhallaConfig(tileFolder: string) {
  return {
    logging: { type: '' },
    mjolnir: {
      tile_dir: tileFolder,
      max_cache_size: 256 * 1024 * 1024,
      include_driving: true,
      // Shortcuts serve cars only.
      shortcuts: false,
      data_processing: { use_admin_db: false },
    },
    loki: {
      actions: ['route', 'locate', 'trace_attributes'],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: SNAP_MAX_OFFSET_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: '0',
      },
    },
    thor: {
      bidirectional_astar: { hierarchy_limits: hierarchyLimits },
      unidirectional_astar: { hierarchy_limits: hierarchyLimits },
      costmatrix: { hierarchy_limits: hierarchyLimits },
    },
    meili: {
      mode: 'pedestrian',
      customizable: ['mode'],
      default: {
        sigma_z: 4,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 2000,
        interpolation_distance: 10,
        search_radius: 50,
        turn_penalty_factor: 0,
      },
      grid: { size: 500, cache_size: 1 },
    },
    service_limits: {
      pedestrian: {
        ...costingLimits,
        min_multimodal_walking_distance: 1,
        max_multimodal_walking_distance: 1,
      },
      bicycle: costingLimits,
      skadi: { max_shape: 0, min_resample: 10 },
      isochrone: {
        max_contours: 0,
        max_time_contour: 0,
        max_distance: 0,
        max_locations: 0,
        max_distance_contour: 0,
      },
      trace: {
        max_distance: 1e7,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_shape: 1e6,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_exclude_polygons_vertices: 0,
      max_reachability: 100,
      max_radius: SNAP_MAX_OFFSET_M,
      max_timedep_distance: 0,
      max_alternates: 0,
      allow_hard_exclusions: true,
      min_linear_cost_factor: 1,
      max_linear_cost_edges: 0,
    },
  };
}
