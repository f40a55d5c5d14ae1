- headword: Trent
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse Nottingham, la ville de Robin des Bois.
  text: Il draine les Midlands industriels par Stoke et Burton, puis s'oriente vers le nord et forme avec l'Ouse l'estuaire du Humber.
  length: 298
  countries: [Angleterre]
  related: [mer du Nord]
- headword: Ems
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve d'Allemagne que descendent d'énormes paquebots tout neufs.
  text: Né en Westphalie, il traverse landes et tourbières, dessert le chantier naval de Papenburg et finit près d'Emden, à la frontière néerlandaise.
  length: 371
  countries: [Allemagne, Pays-Bas]
  related: [mer des Wadden]
- headword: Waal
  domain: rivers
  kind: bras de fleuve
  level: 5
  child: Large bras du Rhin où les péniches passent jour et nuit.
  text: Branche principale du delta rhénan, dont il reçoit environ les deux tiers des eaux. Il passe à Nimègue et relie Rotterdam à l'Allemagne.
  length: 82
  countries: [Pays-Bas]
  related: [Rhin]
- headword: Sarine
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière suisse qui tourne au pied de la ville de Fribourg.
  text: Affluent de l'Aar, elle traverse la Gruyère. Elle symbolise la limite entre Suisse romande et Suisse alémanique, même si celle-ci ne la suit qu'en partie.
  length: 126
  countries: [Suisse]
  related: [Aar]
  otherNames: [Saane]
- headword: Warta
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière qui traverse les plaines de l'ouest de la Pologne.
  text: Principal affluent de l'Oder, elle arrose Częstochowa et Poznań. Son bassin, la Grande-Pologne, fut le berceau de l'État polonais.
  length: 800
  countries: [Pologne]
  related: [Oder]
- headword: Kouban
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve qui descend du Caucase vers de grands champs de blé.
  text: Né des glaciers de l'Elbrouz, il passe à Krasnodar, irrigue des rizières et forme un delta sur la mer d'Azov.
  length: 870
  countries: [Russie]
  related: [Elbrouz, mer d'Azov]
- headword: Selenga
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière qui traverse les prairies de Mongolie jusqu'au lac Baïkal.
  text: Elle arrose Oulan-Oude et fournit au Baïkal environ la moitié de ses apports fluviaux, par un delta fréquenté par les oiseaux migrateurs.
  length: 1000
  countries: [Mongolie, Russie]
  related: [lac Baïkal]
- headword: Karoun
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière d'Iran qui descend des montagnes vers une plaine brûlante.
  text: Le cours d'eau le plus abondant d'Iran. Né dans le Zagros, il irrigue le Khouzistan, passe à Ahvaz et rejoint le Chatt el-Arab.
  countries: [Iran]
  related: [Zagros, Chatt el-Arab]
- headword: Vaal
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière qui donne à boire à la grande ville de Johannesburg.
  text: Principal affluent de l'Orange, il approvisionne le cœur minier et industriel sud-africain. L'ancienne province du Transvaal s'étendait au-delà de son cours.
  countries: [Afrique du Sud]
  related: [Orange#fleuve]
- headword: Kagera
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière d'Afrique qui traverse des marais couverts de papyrus.
  text: Principal tributaire du lac Victoria. Ses branches, nées au Burundi et au Rwanda, sont considérées comme les sources les plus lointaines du Nil.
  countries: [Burundi, Rwanda, Tanzanie, Ouganda]
  related: [Nil, lac Victoria]
  otherNames: [Akagera]
