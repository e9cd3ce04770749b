-- The rows that version 1.0.0 stored under migrations 001 to 004 for exchanges.json.
INSERT INTO organizations (id, slug, name, feed_position, created_at) VALUES
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'green-belt', 'Green Belt', 1799584857770105, '2027-01-10 12:40:57.332482+00');
INSERT INTO projects (id, organization_id, name, boundary, simplified_boundary, is_hidden, created_at) VALUES
  ('e3afb3d0-5b45-4433-968b-5ffdc822bbc3', '0e6017f0-2388-4b7a-8fde-56202fc1871a', 'Karura Forest', NULL, NULL, false, '2027-01-10 12:40:57.423702+00');
INSERT INTO sites (id, project_id, name, boundary, simplified_boundary) VALUES
  ('0d45bf12-3be3-4f93-a84b-4d3c9ba878b9', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'North slope', '{"type":"Polygon","coordinates":[[[36.8,-1.3],[36.801,-1.3],[36.801,-1.299],[36.8,-1.299],[36.8,-1.3]]]}', NULL);
INSERT INTO users (id, organization_id, email, password_hash, is_active, created_at) VALUES
  ('71572afe-45f6-43b7-a6cd-d7a25f74cf47', '0e6017f0-2388-4b7a-8fde-56202fc1871a', 'planter@example.org', '$argon2id$v=19$m=19456,t=2,p=1$S9R2nC+pOYvep8S63qUYeA$MrotnNI3rgkrfolMhmYPf5Bn3Vjny8w3l50HrrNuf+g', true, '2027-01-10 12:40:57.412214+00');
INSERT INTO registrations (id, platform_id, organization_id, author_id, content_hash, type, on_site, project_id, site_id, plant_date, created_at, received_at, withdrawn_at, longitude, latitude, area_m2, tree_count, plant_location_count, remeasured_count, alive_count, polygon) VALUES
  ('a4a215ab-1846-4a54-927f-c74108b7005a', 'RM-QGY4B8', '0e6017f0-2388-4b7a-8fde-56202fc1871a', '71572afe-45f6-43b7-a6cd-d7a25f74cf47', '\x94eb3e9ed784a84c14d09ca30ca2ec67034a8fe78fd743a66d6a78b744694938', 'multiple', true, 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', '0d45bf12-3be3-4f93-a84b-4d3c9ba878b9', '2025-04-12', '2025-04-12 09:00:00+00', '2027-01-10 12:40:57.683122+00', NULL, 36.8005, -1.2995, 12305.99752248999, 1200, 1, 1, 1, '[[36.8,-1.3],[36.801,-1.3],[36.801,-1.299],[36.8,-1.299]]'),
  ('d12b9d0b-aece-4318-8bc3-47fef089b372', 'RM-JEM75Q', '0e6017f0-2388-4b7a-8fde-56202fc1871a', '71572afe-45f6-43b7-a6cd-d7a25f74cf47', '\x42d72daa4059b4d8be213d27a2b87129f84c426ea6b5744ff77cba93be52bbe8', 'single', true, NULL, NULL, '2025-04-12', '2025-04-12 09:00:00+00', '2027-01-10 12:40:57.736059+00', '2027-01-10 12:40:57.753903+00', 36.8005, -1.2995, NULL, 1, 1, 0, 0, NULL);
INSERT INTO field_values (registration_id, "position", field_id, key, label, type, value, is_private) VALUES
  ('a4a215ab-1846-4a54-927f-c74108b7005a', 1, 'bad016e9-3610-4ff8-9e1b-9bc0312045b0', 'soil', 'Soil', 'text', 'clay', false),
  ('a4a215ab-1846-4a54-927f-c74108b7005a', 2, 'a87a8b0f-45ed-40c1-9f9c-a52a909759e3', 'owner', 'Owner', 'text', 'Wanjiru', true);
INSERT INTO species (id, scientific_name, search_name, rank, source, family, common_names, search_common_names, accepted_id, feed_position) VALUES
  ('ncbi-105748', 'Grevillea robusta', 'grevillea robusta', 'species', 'ncbi', NULL, '{}', '', NULL, NULL),
  ('ncbi-379279', 'Prunus africana', 'prunus africana', 'species', 'ncbi', NULL, '{}', '', NULL, 1);
INSERT INTO plant_locations (id, registration_id, "position", longitude, latitude, accuracy_m, species_id, species_name, tag) VALUES
  ('665f63a4-d65b-40db-94eb-6738816fa78a', 'a4a215ab-1846-4a54-927f-c74108b7005a', 1, 36.8005, -1.2995, 4.5, 'ncbi-379279', NULL, 'A-101'),
  ('0f067638-131d-426d-83ff-ed8d5581b260', 'd12b9d0b-aece-4318-8bc3-47fef089b372', 1, 36.8005, -1.2995, NULL, NULL, 'Mukinduri', 'A-101');
INSERT INTO measurements (id, plant_location_id, is_initial, taken_at, visit_date, alive, height_m, diameter_cm, death_cause) VALUES
  ('be6137b4-7038-4620-abe2-f405434d9538', '665f63a4-d65b-40db-94eb-6738816fa78a', true, '2025-04-12 09:00:00+00', '2025-04-12', true, 0.42, 0.8, NULL),
  ('8b6dc3b7-4492-49a5-8442-47cefcdf8daa', '665f63a4-d65b-40db-94eb-6738816fa78a', false, '2025-10-12 09:00:00+00', '2025-10-12', true, 0.90, 1.4, NULL),
  ('f37ec76c-899d-4d67-8aa6-bf973c864838', '0f067638-131d-426d-83ff-ed8d5581b260', true, '2025-04-12 09:00:00+00', '2025-04-12', true, 0.42, 0.8, NULL);
INSERT INTO photos (id, organization_id, content_hash, file_id, created_at) VALUES
  ('6a3ccad5-6877-4a47-afc6-aed40d914fb6', '0e6017f0-2388-4b7a-8fde-56202fc1871a', '\x31494ad46d36a7154b718c5fdb6fe94fc16c999e06b826aeefe94e9086db84fd', '44c4a797-1c0d-4177-86ca-c230cf56caee', '2027-01-10 12:40:57.558756+00');
INSERT INTO measurement_photos (measurement_id, "position", photo_id) VALUES
  ('be6137b4-7038-4620-abe2-f405434d9538', 1, '6a3ccad5-6877-4a47-afc6-aed40d914fb6');
INSERT INTO planted_species (registration_id, "position", species_id, species_name, tree_count) VALUES
  ('a4a215ab-1846-4a54-927f-c74108b7005a', 1, 'ncbi-379279', NULL, 1200),
  ('d12b9d0b-aece-4318-8bc3-47fef089b372', 1, NULL, 'Mukinduri', 1);
INSERT INTO registration_changes (registration_id, organization_id, "position", changed_at, byte_count) VALUES
  ('a4a215ab-1846-4a54-927f-c74108b7005a', '0e6017f0-2388-4b7a-8fde-56202fc1871a', 1799584857770104, '2027-01-10 12:40:57.724275+00', 1311),
  ('d12b9d0b-aece-4318-8bc3-47fef089b372', '0e6017f0-2388-4b7a-8fde-56202fc1871a', 1799584857770105, '2027-01-10 12:40:57.755317+00', 590);
INSERT INTO report_entries (registration_id, organization_id, project_id, plant_date, tree_count, bounds, latest_photo_id, latest_photo_date, contributions) VALUES
  ('a4a215ab-1846-4a54-927f-c74108b7005a', '0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', '2025-04-12', 1200, '(36.801,-1.299),(36.8,-1.3)', '6a3ccad5-6877-4a47-afc6-aed40d914fb6', '2025-04-12', '[{"key": "0d45bf12-3be3-4f93-a84b-4d3c9ba878b9", "areaM2": 12305.99752248999, "dimension": "site", "treeCount": 1200, "aliveCount": 1, "heightRateSum": 0.958032786885246, "diameterRateSum": 1.1975409836065571, "growthTreeCount": 1, "remeasuredCount": 1, "coveredTreeCount": 1200, "squaredWeightSum": 1440000, "weightedAliveSum": 1200, "registrationCount": 1}, {"key": "2355,-84", "dimension": "cell", "treeCount": 1200, "registrationCount": 1}, {"key": "2355,-84", "dimension": "allTimeCell", "treeCount": 1200, "registrationCount": 1}, {"key": "ncbi-379279", "dimension": "species", "treeCount": 1200, "aliveCount": 1, "heightRateSum": 0.958032786885246, "diameterRateSum": 1.1975409836065571, "growthTreeCount": 1, "remeasuredCount": 1, "coveredTreeCount": 1200, "squaredWeightSum": 1440000, "weightedAliveSum": 1200, "registrationCount": 1}, {"key": "0", "dimension": "age", "heightSum": 0.42, "treeCount": 1, "registrationCount": 1}, {"key": "6", "dimension": "age", "heightSum": 0.9, "treeCount": 1, "registrationCount": 1}]');
INSERT INTO report_totals (organization_id, project_id, dimension, plant_date, key, registration_count, tree_count, area_m2, covered_tree_count, remeasured_count, alive_count, weighted_alive_sum, squared_weight_sum, growth_tree_count, height_rate_sum, diameter_rate_sum, height_sum) VALUES
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'age', '2025-04-01', '0', 1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.42),
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'age', '2025-04-01', '6', 1, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.9),
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'allTimeCell', '-infinity', '2355,-84', 1, 1200, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0),
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'cell', '2025-04-01', '2355,-84', 1, 1200, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0),
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'site', '2025-04-01', '0d45bf12-3be3-4f93-a84b-4d3c9ba878b9', 1, 1200, 12305.99752248999, 1200, 1, 1, 1200, 1440000, 1, 0.958032786885246, 1.1975409836065571, 0),
  ('0e6017f0-2388-4b7a-8fde-56202fc1871a', 'e3afb3d0-5b45-4433-968b-5ffdc822bbc3', 'species', '2025-04-01', 'ncbi-379279', 1, 1200, 0, 1200, 1, 1, 1200, 1440000, 1, 0.958032786885246, 1.1975409836065571, 0);
INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES
  ('\x533aecccb4b6b7ca3e23e56b6cbea92495ed1ea5b3e22dd01993f3c97f65dde7', '71572afe-45f6-43b7-a6cd-d7a25f74cf47', '2027-01-10 12:40:57.415998+00');
SELECT pg_catalog.setval('species_feed_positions', 1, true);
-- The report tables above are current, and the session must not expire with the calendar.
DELETE FROM report_queue;
UPDATE sessions SET last_used_at = now();
