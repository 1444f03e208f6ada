-- A database as schema version 1 wrote it. Every later version must open it, so never edit it.
PRAGMA auto_vacuum = FULL;
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE analyses (id INTEGER PRIMARY KEY) STRICT;
INSERT INTO analyses VALUES(1);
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
INSERT INTO audits VALUES(1,'00000000-0000-4000-8000-000000000001',1,NULL,1,'Katalog Łódź','KATALOG LODZ','katalog.pdf','stored.pdf',123456789,2,'2027-01-04T09:00:00.000Z','2027-01-05T10:30:00.000Z','blocked','{"placementCount":6,"minEffectiveDpi":149.5,"lowestPlacement":{"paintOrder":0,"pageIndex":1},"bandCounts":{"blocker":1,"review":1,"ok":1,"oversampled":1,"unmeasured":2},"incompletePageIndexes":[2]}',replace('Replace the cover.\nProof by Friday.','\n',char(10)));
INSERT INTO audits VALUES(2,'00000000-0000-4000-8000-000000000002',1,'00000000-0000-4000-8000-000000000001',2,'Katalog Łódź (rev 2)','KATALOG LODZ (REV 2)','katalog.pdf','stored.pdf',123456789,2,'2027-01-06T08:00:00.000Z','2027-01-06T08:00:00.000Z','blocked','{"placementCount":6,"minEffectiveDpi":149.5,"lowestPlacement":{"paintOrder":0,"pageIndex":1},"bandCounts":{"blocker":1,"review":1,"ok":1,"oversampled":1,"unmeasured":2},"incompletePageIndexes":[2]}',replace('Replace the cover.\nProof by Friday.','\n',char(10)));
CREATE TABLE pages (
    analysis_id INTEGER NOT NULL,
    page_index INTEGER NOT NULL,
    geometry TEXT NOT NULL,
    PRIMARY KEY (analysis_id, page_index)
  ) STRICT, WITHOUT ROWID;
INSERT INTO pages VALUES(1,1,'{"box":{"left":0,"bottom":0,"right":595.276,"top":841.89},"rotation":0}');
INSERT INTO pages VALUES(1,2,'{"box":{"left":-9,"bottom":9,"right":621,"top":801},"rotation":90}');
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
INSERT INTO placements VALUES(1,0,1,0,149.5,'im0210','7 0','[0,1,"Im10","7 0",748,900,360,180,149.5,360,149.5,"blocker",8,"DeviceCMYK",["DCTDecode"],false,true,false,null,[0,360,-180,0,200.25,36],"fingerprint-748",[{"code":"unevenScale"},{"code":"nearThreshold","thresholdDpi":150}]]');
INSERT INTO placements VALUES(1,1,1,1,200.0,'im012','11 0','[1,1,"Im2","11 0",1000,1000,360,360,200,200,200,"review",8,"DeviceCMYK",["ASCII85Decode","FlateDecode"],true,false,false,null,[360,0,0,360,36,36],"fingerprint-1000",[{"code":"maskedFill","maskDpi":1200},{"code":"solidFill"}]]');
INSERT INTO placements VALUES(1,2,2,2,300.0,'im010','7 0','[2,2,"Im0","7 0",1500,1500,360,360,300,300,300,"ok",8,"DeviceCMYK",["DCTDecode"],false,false,false,null,[360,0,0,360,36,36],"fingerprint-1500",[{"code":"outsidePage"}]]');
INSERT INTO placements VALUES(1,3,2,3,750.0,'łódź, ''old''','12 0','[3,2,"Łódź, ''old''","12 0",3750,3750,360,360,750,750,750,"oversampled",1,"Separation (PANTONE 186 C)",["DCTDecode"],false,false,false,null,[360,0,0,360,36,36],"fingerprint-3750",[{"code":"lineArt"},{"code":"hiddenLayer"}]]');
INSERT INTO placements VALUES(1,4,2,4,0.0,'im010','#4','[4,2,"Im0","",360,360,360,360,null,null,null,"unmeasured",8,"DeviceCMYK",["DCTDecode"],false,false,true,"inlineImage",[360,0,0,360,36,36],"fingerprint-360",[]]');
INSERT INTO placements VALUES(1,5,2,4,0.0,'','#5','[5,2,"","",360,360,360,360,null,null,null,"unmeasured",null,"DeviceCMYK",[],false,false,false,"contentParseError",null,null,[]]');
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
INSERT INTO image_groups VALUES(1,-1,0,2,0,0,149.5,'im0210');
INSERT INTO image_groups VALUES(1,-1,1,1,1,1,200.0,'im012');
INSERT INTO image_groups VALUES(1,-1,3,1,3,3,750.0,'łódź, ''old''');
INSERT INTO image_groups VALUES(1,-1,4,1,4,4,0.0,'im010');
INSERT INTO image_groups VALUES(1,-1,5,1,5,4,0.0,'');
INSERT INTO image_groups VALUES(1,0,0,1,0,0,149.5,'im0210');
INSERT INTO image_groups VALUES(1,1,1,1,1,1,200.0,'im012');
INSERT INTO image_groups VALUES(1,2,2,1,2,2,300.0,'im010');
INSERT INTO image_groups VALUES(1,3,3,1,3,3,750.0,'łódź, ''old''');
INSERT INTO image_groups VALUES(1,4,4,1,4,4,0.0,'im010');
INSERT INTO image_groups VALUES(1,4,5,1,5,4,0.0,'');
CREATE TABLE pages_to_fix (
    analysis_id INTEGER NOT NULL,
    min_dpi REAL NOT NULL,
    page_index INTEGER NOT NULL,
    low_count INTEGER NOT NULL,
    PRIMARY KEY (analysis_id, min_dpi, page_index)
  ) STRICT, WITHOUT ROWID;
INSERT INTO pages_to_fix VALUES(1,149.5,1,2);
CREATE INDEX audits_by_update ON audits (updated_at, sequence, search_key);
CREATE INDEX audits_by_parent ON audits (parent_audit_id, created_at);
CREATE INDEX audits_by_analysis ON audits (analysis_id);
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
CREATE INDEX image_groups_by_dpi
    ON image_groups (analysis_id, filter_rank, band_rank, dpi_key, lowest_paint_order);
CREATE INDEX image_groups_by_name
    ON image_groups (analysis_id, filter_rank, name_key, lowest_paint_order);
COMMIT;
