-- Rows of every kind, as the release with user_version 7 stored them. Phones hold such rows, so
-- this file never changes. The IDs are words instead of UUIDs, and the user is the stand-in planter.
INSERT INTO settings VALUES ('units', '"imperial"'), ('wifiOnly', 'true'), ('language', '"fr"');

INSERT INTO account VALUES (1, 'f0000000-0000-4000-8000-000000000011', 'planter@example.org',
  'f0000000-0000-4000-8000-000000000001', 'Highland Forest Trust', 'session', 1, '1781514000000001');

INSERT INTO projects VALUES ('project', 'Kijabe Escarpment', NULL);
INSERT INTO sites VALUES ('site', 'project', 'North ridge',
  '{"type":"Polygon","coordinates":[[[36.7,-1.4],[36.9,-1.4],[36.9,-1.2],[36.7,-1.2],[36.7,-1.4]]]}');

INSERT INTO species VALUES ('ncbi-379279', 'Prunus africana', 'species', 'ncbi', 'Rosaceae', '[]', NULL);
INSERT INTO species_terms VALUES
  (1, 'prunus africana', 'ncbi-379279'), (0, 'africana prunus', 'ncbi-379279');
INSERT INTO catalogue_download VALUES (1, '1', 1, 0);
INSERT INTO user_species VALUES
  ('alias', NULL, 'ncbi-379279', NULL, 'Muiri'), ('unlisted', NULL, NULL, 'Red cedar', NULL);

INSERT INTO form_fields VALUES
  ('soil', NULL, 0, 0, 'dropdown', 'Soil', 'soil', 'clay', 1, 1, 0, NULL, '["clay","sand"]'),
  ('nursery', NULL, 0, 1, 'text', 'Nursery', 'nursery', NULL, 0, 0, 1, 'Nursery A', '[]');
INSERT INTO concealed_fields VALUES ('nursery');

INSERT INTO registrations (id, owner_id, author_id, type, on_site, project_id, site_id, plant_date,
  status, platform_id, created_at, updated_at, area_m2, center_longitude, center_latitude,
  west, south, east, north, tree_count, species_count, plant_location_count, remeasured_count,
  alive_count, next_visit_date, polygon)
SELECT 'uploaded', user_id, user_id, 'multiple', 1, 'project', 'site', '2025-04-12',
  'uploaded', 'RM-7K4Q2M', '2025-04-12T09:00:00.000Z', '2025-04-12T09:00:00.000Z', 12306, 36.8005, -1.2995,
  36.8, -1.3, 36.801, -1.299, 1200, 1, 1, 1,
  0, '2027-04-12', '[[36.8,-1.3],[36.801,-1.3],[36.801,-1.299],[36.8,-1.299]]'
FROM account;

WITH tree (id, owner_id, status, keep_local) AS (VALUES
  ('sent', (SELECT user_id FROM account), 'uploading', 0),
  ('local', NULL, 'local', 1),
  ('draft', (SELECT user_id FROM account), 'draft', 0),
  ('kept', 'f0000000-0000-4000-8000-000000000012', 'pending', 0)
)
INSERT INTO registrations (id, owner_id, status, keep_local, type, on_site, plant_date, created_at,
  updated_at, center_longitude, center_latitude, west, south, east, north,
  tree_count, species_count, plant_location_count, next_visit_date, point)
SELECT *, 'single', 1, '2026-04-12', '2026-04-12T09:00:00.000Z',
  '2026-04-12T09:00:00.000Z', 36.81, -1.31, 36.81, -1.31, 36.81, -1.31,
  1, 1, status != 'draft', iif(status = 'draft', NULL, '2026-10-12'), '[36.81,-1.31]'
FROM tree;

UPDATE registrations SET sent_payload = json('{
  "id": "sent", "type": "single", "onSite": true, "projectId": null, "siteId": null,
  "point": [36.81, -1.31], "polygon": null, "plantDate": "2026-04-12",
  "createdAt": "2026-04-12T09:00:00.000Z", "plantedSpecies": [],
  "plantLocations": [{
    "id": "sent-tree", "point": [36.81, -1.31], "accuracyM": 4, "speciesId": "ncbi-379279",
    "speciesName": null, "tag": "B-1",
    "measurements": [{
      "id": "sent-initial", "takenAt": "2026-04-12T09:00:00.000Z", "visitDate": "2026-04-12",
      "alive": true, "heightM": 0.42, "diameterCm": 0.8, "deathCause": null, "photoKeys": []
    }]
  }],
  "fieldValues": [{
    "fieldId": "soil", "key": "soil", "label": "Soil", "type": "dropdown", "value": "sand",
    "isPrivate": false
  }]
}') WHERE id = 'sent';

INSERT INTO registration_drafts VALUES ('draft', json('{
  "id": "draft", "createdAt": "2026-04-12T09:00:00.000Z", "previousStatus": null, "isOpen": true,
  "step": "tree", "hasReachedReview": false, "type": "single", "onSite": true, "projectId": null,
  "siteId": null, "isProjectChosen": false, "plantDate": "2026-04-12", "keepLocal": false,
  "singleTree": {
    "id": "draft-tree", "measurementId": "draft-initial", "point": [36.81, -1.31], "accuracyM": 4,
    "species": {
      "speciesId": "ncbi-379279", "speciesName": null, "scientificName": "Prunus africana",
      "alias": "Muiri"
    },
    "units": "metric", "heightText": "1,2", "diameterText": "", "tag": "C-1", "takenAt": null,
    "visitDate": null
  },
  "registersAnother": false, "polygon": [], "plantedSpecies": [], "sampleTrees": [],
  "openSampleTree": null, "usesRandomPositions": false, "visitedPositionIndexes": [],
  "formPageIndex": 0, "answers": { "soil": "sand" }
}'));

INSERT INTO planted_species VALUES ('uploaded', 0, 'ncbi-379279', NULL, 1200);

INSERT INTO plant_locations VALUES
  ('uploaded-tree', 'uploaded', 0, '[36.8005,-1.2995]', 4, 'ncbi-379279', NULL, 'A-1', 'RM-7K4Q2M-1'),
  ('sent-tree', 'sent', 0, '[36.81,-1.31]', 4, 'ncbi-379279', NULL, 'B-1', NULL),
  ('local-tree', 'local', 0, '[36.81,-1.31]', 4, NULL, 'Red cedar', NULL, NULL),
  ('kept-tree', 'kept', 0, '[36.81,-1.31]', 4, 'ncbi-379279', NULL, NULL, NULL);

INSERT INTO measurements
  (id, registration_id, plant_location_id, taken_at, visit_date, alive, height_m, diameter_cm, status)
SELECT registration_id || '-initial', registration_id, tree.id, created_at, plant_date, 1, 0.42, 0.8, 'initial'
FROM plant_locations AS tree JOIN registrations ON registrations.id = registration_id;

INSERT INTO measurements VALUES
  ('first-visit', 'uploaded', 'uploaded-tree', NULL, '2025-10-12T09:00:00.000Z', '2025-10-12',
    1, 0.9, 1.4, NULL, 'uploaded', 0, NULL, NULL, NULL, NULL, NULL),
  ('second-visit', 'uploaded', 'uploaded-tree', (SELECT user_id FROM account),
    '2026-04-12T09:00:00.000Z', '2026-04-12', 0, NULL, NULL, 'drought',
    'error', 1, '2026-04-12T09:01:00.000Z', 'timeout', 'POST /measurements exceeded 30000 ms',
    'A-1 · Prunus africana', json('{
      "id": "second-visit", "plantLocationId": "uploaded-tree", "takenAt": "2026-04-12T09:00:00.000Z",
      "visitDate": "2026-04-12", "alive": false, "heightM": null, "diameterCm": null,
      "deathCause": "drought", "photoKeys": []
    }'));

INSERT INTO remeasurement_drafts VALUES ('third-visit', 'uploaded', 'uploaded-tree',
  (SELECT user_id FROM account), '2026-06-15',
  '{"alive":true,"heightText":"1,3","diameterText":"","deathCause":null,"units":"metric"}');
INSERT INTO visit_restarts VALUES ('uploaded', '2026-04-12T09:00:00.000Z');

INSERT INTO photos VALUES
  ('remote-photo', 'uploaded-initial', NULL, 'uploaded', 0, NULL, 'remote-photo', NULL, NULL),
  ('local-photo', 'local-initial', NULL, 'local', 0, 'local-photo.jpg', NULL, 1600, 1200),
  ('draft-photo', 'draft-initial', NULL, 'draft', 0, 'draft-photo.jpg', NULL, 1600, 1200),
  ('visit-photo', 'third-visit', NULL, 'uploaded', 0, 'visit-photo.jpg', NULL, 1600, 1200),
  ('species-photo', 'unlisted', NULL, NULL, 0, 'species-photo.jpg', NULL, 1600, 1200);

INSERT INTO field_values VALUES
  ('uploaded', 0, 'soil', 'soil', 'Soil', 'dropdown', 'clay', 0, 0),
  ('uploaded', 1, 'nursery', 'nursery', 'Nursery', 'text', 'Nursery A', 1, 0),
  ('sent', 0, 'soil', 'soil', 'Soil', 'dropdown', 'sand', 0, 1);
