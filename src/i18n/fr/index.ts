import account from './account.json';
import common from './common.json';
import detail from './detail.json';
import exportStrings from './export.json';
import forms from './forms.json';
import guide from './guide.json';
import integrity from './integrity.json';
import list from './list.json';
import location from './location.json';
import map from './map.json';
import menu from './menu.json';
import monitoring from './monitoring.json';
import photos from './photos.json';
import polygon from './polygon.json';
import register from './register.json';
import report from './report.json';
import species from './species.json';
import sync from './sync.json';

export const fr = {
  account,
  common,
  detail,
  export: exportStrings,
  forms,
  guide,
  integrity,
  list,
  location,
  map,
  menu,
  monitoring,
  photos,
  polygon,
  register,
  report,
  species,
  sync,
};
