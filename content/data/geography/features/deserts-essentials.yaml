- headword: Sahara
  domain: deserts
  kind: désert
  level: 1
  child: Le plus grand désert chaud du monde, en Afrique. On le traverse à dos de dromadaire.
  text: Désert qui barre l'Afrique de l'Atlantique à la mer Rouge. Les dunes n'en couvrent qu'environ un cinquième ; le reste est fait de plaines de cailloux, de plateaux et de montagnes.
  area: 9000000
  countries: [Algérie, Libye, Égypte, Soudan, Tchad, Niger, Mali, Mauritanie, Maroc, Sahara occidental, Tunisie]
  related: [désert, Ténéré, Atlas]
- headword: désert de Gobi
  domain: deserts
  kind: désert
  level: 2
  child: Désert d'Asie glacé en hiver, où l'on a trouvé des œufs de dinosaures.
  text: Haut plateau aride, surtout caillouteux, que son éloignement des océans prive de pluie. Les écarts de température entre l'été et l'hiver y sont extrêmes.
  area: 1300000
  countries: [Mongolie, Chine]
  related: [Taklamakan]
- headword: Kalahari
  domain: deserts
  kind: région semi-aride
  level: 3
  child: Région de sable rouge, au sud de l'Afrique, où les suricates montent la garde.
  text: Vaste cuvette sableuse d'Afrique australe, presque sans eau de surface mais couverte d'herbes et d'acacias. Les San y vivent depuis des millénaires.
  area: 900000
  countries: [Botswana, Namibie, Afrique du Sud]
  related: [désert du Namib]
- headword: désert du Namib
  domain: deserts
  kind: désert côtier
  level: 3
  child: Désert d'Afrique aux dunes géantes, où des scarabées boivent le brouillard.
  text: Bande aride qui longe l'Atlantique, asséchée par le courant froid de Benguela. Souvent présentée comme le plus vieux désert du monde, elle reçoit surtout l'humidité des brumes.
  area: 81000
  countries: [Namibie, Angola, Afrique du Sud]
  related: [Kalahari, désert d'Atacama]
- headword: désert d'Atacama
  domain: deserts
  kind: désert côtier
  level: 3
  child: Désert d'Amérique du Sud où il peut se passer des années sans une goutte de pluie.
  text: Région la plus sèche du globe hors des pôles, entre les Andes et le courant froid de Humboldt. Riche en cuivre et en lithium, elle accueille de grands observatoires astronomiques.
  area: 105000
  countries: [Chili]
  related: [cordillère des Andes, salar d'Uyuni]
- headword: désert d'Arabie
  domain: deserts
  kind: désert
  level: 3
  child: Immense désert d'Asie, où les Bédouins voyageaient d'oasis en oasis avec leurs tentes.
  text: Ensemble de plateaux pierreux et de mers de sable qui couvre presque toute la péninsule Arabique. Son sous-sol renferme certains des plus grands gisements de pétrole connus.
  area: 2300000
  countries: [Arabie saoudite, Yémen, Oman, Émirats arabes unis, Qatar, Koweït, Irak, Jordanie]
  related: [Rub al-Khali, désert de Syrie]
- headword: Rub al-Khali
  domain: deserts
  kind: erg
  level: 4
  child: Mer de dunes d'Arabie, plus grande que la France, où presque personne ne vit.
  text: La plus vaste étendue de sable continue du monde, dans le sud de la péninsule Arabique. Son nom signifie « le quart vide ».
  area: 650000
  countries: [Arabie saoudite, Oman, Émirats arabes unis, Yémen]
  related: [désert d'Arabie]
  otherNames: [Quart vide]
- headword: désert de Mojave
  domain: deserts
  kind: désert
  level: 4
  child: Désert des États-Unis où poussent de drôles d'arbres piquants, les arbres de Josué.
  text: Désert de Californie et du Nevada, que la sierra Nevada abrite des pluies du Pacifique. Il englobe la vallée de la Mort et entoure Las Vegas.
  countries: [États-Unis]
  related: [vallée de la Mort, désert de Sonora]
  otherNames: [désert des Mojaves]
- headword: désert de Sonora
  domain: deserts
  kind: désert
  level: 4
  child: Désert d'Amérique où poussent des cactus géants qui semblent lever les bras.
  text: Désert chaud qui entoure le nord du golfe de Californie et s'étend en Arizona. Deux saisons de pluies y permettent une flore très variée, dominée par le cactus saguaro.
  area: 260000
  countries: [Mexique, États-Unis]
  related: [désert de Mojave, désert de Chihuahua]
- headword: désert de Chihuahua
  domain: deserts
  kind: désert
  level: 4
  child: Grand désert d'Amérique, avec des centaines de sortes de cactus et des dunes toutes blanches.
  text: Désert d'altitude encadré par les deux sierras Madre et traversé par le Rio Grande. Il porte une végétation d'agaves, de yuccas et de buissons.
  countries: [Mexique, États-Unis]
  related: [désert de Sonora]
- headword: vallée de la Mort
  domain: deserts
  kind: dépression désertique
  level: 2
  child: Creux brûlant des États-Unis, l'un des endroits les plus chauds de la Terre.
  text: Fossé d'effondrement de l'est de la Californie, dont le fond salé est le point le plus bas d'Amérique du Nord. La température y dépasse parfois 50 °C en été.
  elevation: -86
  countries: [États-Unis]
  related: [désert de Mojave]
  otherNames: [Death Valley]
- headword: Taklamakan
  domain: deserts
  kind: désert
  level: 4
  child: Désert de sable de Chine, si dangereux que les caravanes préféraient en faire le tour.
  text: Désert de dunes mobiles qui occupe le bassin du Tarim, au Xinjiang. Les routes de la soie le contournaient par deux chapelets d'oasis.
  area: 330000
  countries: [Chine]
  related: [désert de Gobi]
- headword: désert du Thar
  domain: deserts
  kind: désert
  level: 4
  child: Désert de l'Inde où l'on trouve beaucoup de villages et des forteresses couleur de sable.
  text: Région sableuse qui s'étend du Rajasthan à la plaine de l'Indus. Effleurée par la mousson et en partie irriguée, elle est le plus densément peuplé des grands déserts.
  area: 200000
  countries: [Inde, Pakistan]
  otherNames: [Grand Désert indien]
- headword: Néguev
  domain: deserts
  kind: désert
  level: 4
  child: Désert de rochers d'Israël, où l'on fait pousser des légumes en les arrosant goutte à goutte.
  text: Triangle aride qui couvre plus de la moitié d'Israël, de Beer-Sheva à la mer Rouge. L'érosion y a creusé de vastes cirques rocheux.
  area: 13000
  countries: [Israël]
  related: [mer Morte]
- headword: Ténéré
  domain: deserts
  kind: désert
  level: 4
  child: Partie du Sahara où l'on ne voit que du sable pendant des jours.
  text: Région hyperaride du Sahara central, à l'est du massif de l'Aïr. Les caravanes touarègues la traversent pour aller chercher le sel de Bilma.
  area: 400000
  countries: [Niger, Tchad]
  related: [Sahara]
- headword: désert Libyque
  domain: deserts
  kind: désert
  level: 4
  child: Partie très sèche du Sahara, à côté du Nil, avec seulement quelques oasis.
  text: Nord-est du Sahara, à l'ouest de la vallée du Nil. Ses plateaux et ses champs de dunes sont troués de dépressions où l'eau souterraine fait vivre des oasis, comme Siwa.
  countries: [Égypte, Libye, Soudan]
  related: [Sahara, Nil]
  otherNames: [désert de Libye]
- headword: Grand Désert de Victoria
  domain: deserts
  kind: désert
  level: 4
  child: Immense étendue de dunes rouges, en Australie, où vit un lézard couvert d'épines.
  text: La plus vaste région aride d'Australie, dans le sud-ouest de l'intérieur. Ses dunes, fixées par des herbes dures et des eucalyptus, sont le territoire de communautés aborigènes.
  area: 350000
  countries: [Australie]
- headword: Karakoum
  domain: deserts
  kind: désert
  level: 5
  child: Désert d'Asie dont le nom veut dire « sables noirs ».
  text: Désert continental situé entre la Caspienne et l'Amou-Daria, qui couvre la plus grande partie du Turkménistan. Riche en gaz, il est traversé par un très long canal d'irrigation.
  area: 350000
  countries: [Turkménistan]
  related: [mer Caspienne, mer d'Aral]
- headword: désert de Syrie
  domain: deserts
  kind: désert
  level: 4
  child: Désert de pierres et d'herbes sèches, où des bergers conduisent leurs moutons.
  text: Plateau de steppes et de pierrailles que contourne le Croissant fertile, entre le Levant et l'Euphrate. L'oasis de Palmyre y fut une grande cité caravanière.
  area: 500000
  countries: [Syrie, Jordanie, Irak, Arabie saoudite]
  related: [Euphrate, désert d'Arabie]
- headword: salar d'Uyuni
  domain: deserts
  kind: désert de sel
  level: 3
  child: Immense plaine de sel toute blanche, qui devient un miroir quand il pleut.
  text: La plus grande étendue de sel du monde, laissée sur l'Altiplano par l'évaporation d'anciens lacs. Sa saumure contient d'énormes ressources de lithium.
  area: 10600
  elevation: 3660
  countries: [Bolivie]
  related: [cordillère des Andes, désert d'Atacama]
