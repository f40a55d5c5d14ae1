export const FEATURE_DOMAIN_TITLES = {
  rivers: { fr: "Fleuves et rivières", en: "Rivers" },
  mountains: { fr: "Montagnes et volcans", en: "Mountains and volcanoes" },
  lakes: { fr: "Lacs", en: "Lakes" },
  seas: { fr: "Mers et océans", en: "Seas and oceans" },
  islands: { fr: "Îles", en: "Islands" },
  deserts: { fr: "Déserts", en: "Deserts" },
  cities: { fr: "Grandes villes", en: "Major cities" },
  vocabulary: { fr: "Vocabulaire géographique", en: "Geographic vocabulary" },
};

export const DOMAIN_TITLES = {
  countries: { fr: "Pays et territoires", en: "Countries and territories" },
  ...FEATURE_DOMAIN_TITLES,
};
