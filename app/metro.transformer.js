const expo = require('@expo/metro-config/babel-transformer');
const { catalogueModule } = require('../scripts/lib/catalogue.cjs');

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(file.filename.endsWith('.po') ? { ...file, src: catalogueModule(file.src) } : file),
};
