/**
 * Entry n takes a database from `user_version` n to n + 1. A released entry never changes.
 * docs/storage.md explains the tables.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE analyses (id INTEGER PRIMARY KEY) STRICT;

  CREATE TABLE audits (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    analysis_id INTEGER NOT NULL REFERENCES analyses,
    parent_audit_id TEXT REFERENCES audits (id) ON DELETE SET NULL,
    revision INTEGER NOT NULL,
    job_name TEXT NOT NULL,
    search_key TEXT NOT NULL,
    source_file_name TEXT NOT NULL,
    stored_file_name TEXT NOT NULL,
    file_size_bytes INTEGER NOT NULL,
    page_count INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    gate_state TEXT NOT NULL,
    summary TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
  CREATE INDEX audits_by_update ON audits (updated_at, sequence, search_key);
  CREATE INDEX audits_by_parent ON audits (parent_audit_id, created_at);
  CREATE INDEX audits_by_analysis ON audits (analysis_id);

  CREATE TABLE pages (
    analysis_id INTEGER NOT NULL,
    page_index INTEGER NOT NULL,
    geometry TEXT NOT NULL,
    PRIMARY KEY (analysis_id, page_index)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE placements (
    analysis_id INTEGER NOT NULL,
    paint_order INTEGER NOT NULL,
    page_index INTEGER NOT NULL,
    band_rank INTEGER NOT NULL,
    dpi_key REAL NOT NULL,
    name_key TEXT NOT NULL,
    image_key TEXT NOT NULL,
    facts TEXT NOT NULL,
    UNIQUE (analysis_id, paint_order)
  ) STRICT;
  CREATE INDEX placements_by_band ON placements (analysis_id, band_rank, paint_order);
  CREATE INDEX placements_by_dpi ON placements (analysis_id, band_rank, dpi_key, paint_order);
  CREATE INDEX placements_by_name ON placements (analysis_id, name_key, paint_order);
  CREATE INDEX placements_by_band_name
    ON placements (analysis_id, band_rank, name_key, paint_order);
  CREATE INDEX placements_by_image ON placements (analysis_id, image_key, paint_order, page_index);
  CREATE INDEX placements_by_image_band
    ON placements (analysis_id, image_key, band_rank, paint_order);
  CREATE INDEX placements_by_image_dpi
    ON placements (analysis_id, image_key, band_rank, dpi_key, paint_order);
  CREATE INDEX placements_by_image_name
    ON placements (analysis_id, image_key, name_key, paint_order);
  CREATE INDEX placements_by_image_band_name
    ON placements (analysis_id, image_key, band_rank, name_key, paint_order);
  CREATE INDEX placements_by_page_dpi
    ON placements (analysis_id, page_index, band_rank, dpi_key, paint_order);

  CREATE TABLE image_groups (
    analysis_id INTEGER NOT NULL,
    filter_rank INTEGER NOT NULL,
    first_paint_order INTEGER NOT NULL,
    placement_count INTEGER NOT NULL,
    lowest_paint_order INTEGER NOT NULL,
    band_rank INTEGER NOT NULL,
    dpi_key REAL NOT NULL,
    name_key TEXT NOT NULL,
    PRIMARY KEY (analysis_id, filter_rank, first_paint_order)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX image_groups_by_dpi
    ON image_groups (analysis_id, filter_rank, band_rank, dpi_key, lowest_paint_order);
  CREATE INDEX image_groups_by_name
    ON image_groups (analysis_id, filter_rank, name_key, lowest_paint_order);

  CREATE TABLE pages_to_fix (
    analysis_id INTEGER NOT NULL,
    min_dpi REAL NOT NULL,
    page_index INTEGER NOT NULL,
    low_count INTEGER NOT NULL,
    PRIMARY KEY (analysis_id, min_dpi, page_index)
  ) STRICT, WITHOUT ROWID;
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;
