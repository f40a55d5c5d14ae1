- headword: Djerba
  domain: islands
  kind: île
  level: 3
  child: Île de Tunisie toute plate, avec des palmiers et des maisons blanches.
  text: Île du golfe de Gabès, reliée au continent par une chaussée d'origine antique. Grande destination balnéaire, elle abrite une très ancienne communauté juive, autour de la synagogue de la Ghriba.
  area: 514
  countries: [Tunisie]
  demonyms: [Djerbien, Djerbienne]
- headword: Gorée
  domain: islands
  kind: île
  level: 3
  child: Petite île du Sénégal, où l'on se souvient des esclaves emmenés en bateau.
  text: Îlot situé face à Dakar, tour à tour portugais, néerlandais, anglais et français. Sa Maison des Esclaves en a fait un grand lieu de mémoire de la traite atlantique.
  countries: [Sénégal]
  related: [Dakar]
- headword: Bioko
  domain: islands
  kind: île
  level: 5
  child: Île d'Afrique faite de volcans couverts de forêt.
  text: Île volcanique et très arrosée du golfe de Guinée, au large du Cameroun. Ancienne colonie espagnole vouée au cacao, elle porte la ville de Malabo.
  area: 2017
  countries: [Guinée équatoriale]
  formerNames: [Fernando Poo]
  related: [Malabo]
- headword: Bijagos
  domain: islands
  kind: archipel
  level: 5
  child: Îles d'Afrique où des hippopotames se baignent dans la mer.
  text: Archipel d'îles basses au large de la Guinée-Bissau. Ses mangroves et ses vasières, classées réserve de biosphère, accueillent tortues marines et oiseaux migrateurs.
  countries: [Guinée-Bissau]
  related: [mangrove]
- headword: Macaronésie
  domain: islands
  kind: ensemble d'archipels
  level: 6
  child: Famille d'îles nées de volcans, dans l'océan Atlantique.
  text: Région biogéographique réunissant les archipels volcaniques de l'Atlantique oriental, des Açores au Cap-Vert. Riche en espèces endémiques, elle conserve des forêts humides de lauriers.
  countries: [Açores, Madère, Canaries, Cap-Vert]
- headword: Mascareignes
  domain: islands
  kind: archipel
  level: 4
  child: Trois îles de l'océan Indien ; sur l'une d'elles vivait le dodo.
  text: Archipel volcanique situé à l'est de Madagascar, nommé d'après le navigateur portugais Mascarenhas. Longtemps désert, il doit son peuplement métissé à la colonisation, à l'esclavage et aux plantations.
  area: 4500
  countries: [La Réunion, Maurice, Rodrigues]
- headword: Grande Comore
  domain: islands
  kind: île
  level: 4
  child: Île de l'océan Indien, où un gros volcan a laissé des rochers noirs.
  text: La plus vaste et la plus jeune des Comores, dominée par le Karthala, un volcan actif. Sans rivière permanente, elle porte la capitale, Moroni.
  countries: [Comores]
  otherNames: [Ngazidja]
  related: [Moroni]
- headword: Anjouan
  domain: islands
  kind: île
  level: 5
  child: Île montagneuse où poussent des fleurs pour faire du parfum.
  text: Île très densément peuplée des Comores, productrice de girofle et d'ylang-ylang. De nombreux migrants en partent sur des barques vers Mayotte, à environ 70 kilomètres.
  area: 424
  countries: [Comores]
  otherNames: [Ndzuwani]
  related: [Mayotte]
- headword: Mahé
  domain: islands
  kind: île
  level: 4
  child: La plus grande île des Seychelles, aux plages bordées de gros rochers ronds.
  text: Île granitique et montagneuse de l'océan Indien, nommée en l'honneur du gouverneur La Bourdonnais. Elle porte la capitale, Victoria, et la grande majorité de la population seychelloise.
  area: 155
  countries: [Seychelles]
  related: [Victoria]
- headword: Aldabra
  domain: islands
  kind: atoll
  level: 5
  child: Anneau de corail où vivent des milliers de tortues géantes.
  text: Grand atoll soulevé des Seychelles, au nord-ouest de Madagascar. Presque intact, il abrite la plus importante population de tortues géantes du monde.
  countries: [Seychelles]
  related: [atoll]
- headword: Nosy Be
  domain: islands
  kind: île
  level: 4
  child: Île de Madagascar qui sent bon les fleurs et la vanille.
  text: Île volcanique proche de la côte nord-ouest malgache, dont le nom signifie « grande île ». Productrice d'ylang-ylang, elle est la principale destination balnéaire du pays.
  area: 320
  countries: [Madagascar]
- headword: îles Éparses
  domain: islands
  kind: ensemble d'îles
  level: 5
  child: Petites îles sans villages autour de Madagascar, où pondent les tortues.
  text: Îlots coralliens administrés par la France. Madagascar revendique Europa, Bassas da India, Juan de Nova et les Glorieuses, tandis que Maurice revendique Tromelin.
  countries: [Terres australes et antarctiques françaises, France, Madagascar, Maurice]
- headword: îles Kerguelen
  domain: islands
  kind: archipel
  level: 3
  child: Îles françaises très lointaines et glacées, peuplées de manchots.
  text: Archipel volcanique du sud de l'océan Indien, découvert en 1772. Battu par les vents, il n'accueille que les scientifiques et les techniciens de la base de Port-aux-Français.
  area: 7215
  countries: [Terres australes et antarctiques françaises, France]
  otherNames: [îles de la Désolation]
- headword: îles Crozet
  domain: islands
  kind: archipel
  level: 5
  child: Îles froides où les manchots se serrent par milliers sur les plages.
  text: Archipel subantarctique français de l'océan Indien, sans population permanente. Il abrite d'immenses colonies de manchots royaux et d'albatros, étudiées depuis la base Alfred-Faure.
  area: 350
  countries: [Terres australes et antarctiques françaises, France]
- headword: île Amsterdam
  domain: islands
  kind: île
  level: 5
  child: Petit volcan français, perdu au milieu de l'océan Indien.
  text: Île volcanique très isolée, au climat doux, voisine de l'île Saint-Paul. Refuge d'un albatros endémique, elle sert de site de référence pour mesurer la composition de l'atmosphère.
  countries: [Terres australes et antarctiques françaises, France]
- headword: Socotra
  domain: islands
  kind: île
  level: 5
  child: Île où poussent de drôles d'arbres en forme de parapluie.
  text: Île yéménite située au large de la Corne de l'Afrique. Son long isolement explique une flore unique, dont plus du tiers des espèces, comme son dragonnier, sont endémiques.
  area: 3600
  countries: [Yémen]
- headword: péninsule Arabique
  domain: islands
  kind: péninsule
  level: 3
  child: Immense terre de déserts, entourée par la mer sur trois côtés.
  text: La plus vaste péninsule du monde, entre la mer Rouge et le golfe Persique. Berceau de l'islam, presque entièrement aride, elle recèle d'énormes réserves d'hydrocarbures.
  countries: [Arabie saoudite, Yémen, Oman, Émirats arabes unis, Qatar, Koweït]
  related: [désert d'Arabie]
- headword: péninsule du Sinaï
  domain: islands
  kind: péninsule
  level: 3
  child: Triangle de désert et de montagnes, entre l'Afrique et l'Asie.
  text: Partie asiatique de l'Égypte, entre les golfes de Suez et d'Aqaba. Haut lieu du récit biblique, elle fut occupée par Israël de 1967 à 1982.
  area: 60000
  countries: [Égypte]
  related: [mer Rouge]
- headword: Anatolie
  domain: islands
  kind: péninsule
  level: 4
  child: Grande terre entourée de mers, qui forme presque toute la Turquie.
  text: Extrémité occidentale de l'Asie, entre mer Noire et Méditerranée. Ce haut plateau bordé de montagnes sismiques a vu se succéder Hittites, Grecs, Romains, Byzantins et Turcs.
  countries: [Turquie]
  otherNames: [Asie Mineure]
  related: [Ankara]
- headword: péninsule Indochinoise
  domain: islands
  kind: péninsule
  level: 4
  child: Grande terre chaude d'Asie, couverte de forêts et de rizières.
  text: Partie continentale de l'Asie du Sud-Est, soumise à la mousson. Ses chaînes boisées séparent de grands fleuves, dont les deltas rizicoles concentrent la population.
  countries: [Birmanie, Thaïlande, Laos, Cambodge, Vietnam]
  otherNames: [Indochine]
  related: [Mékong]
- headword: péninsule Malaise
  domain: islands
  kind: péninsule
  level: 5
  child: Très longue bande de terre d'Asie, avec Singapour tout au bout.
  text: Avancée la plus méridionale du continent asiatique, rattachée à lui par l'isthme de Kra. Bordant le détroit de Malacca, elle a fourni étain, caoutchouc et huile de palme.
  countries: [Malaisie, Thaïlande, Birmanie]
- headword: péninsule de Corée
  domain: islands
  kind: péninsule
  level: 4
  child: Terre d'Asie entre la Chine et le Japon, coupée en deux pays.
  text: Péninsule montagneuse située à l'est de la mer Jaune. Divisée en 1945, elle est traversée depuis l'armistice de 1953 par une zone démilitarisée proche du 38e parallèle.
  area: 220000
  countries: [Corée du Nord, Corée du Sud]
- headword: Kamtchatka
  domain: islands
  kind: péninsule
  level: 4
  child: Terre du bout de la Russie, pleine de volcans et d'ours.
  text: Péninsule de l'Extrême-Orient russe, entre la mer d'Okhotsk et le Pacifique. Très peu peuplée, elle compte une trentaine de volcans actifs et des rivières riches en saumons.
  area: 270000
  countries: [Russie]
- headword: Sakhaline
  domain: islands
  kind: île
  level: 4
  child: Longue île froide de Russie, en forme de poisson.
  text: La plus grande île russe, au nord d'Hokkaido. Sa moitié sud fut japonaise de 1905 à 1945 ; d'importants gisements de pétrole et de gaz sont exploités à son large.
  countries: [Russie]
- headword: îles Kouriles
  domain: islands
  kind: archipel
  level: 4
  child: File d'îles à volcans, entre le Japon et la Russie.
  text: Arc volcanique tendu d'Hokkaido au Kamtchatka, administré par Moscou depuis 1945. Le Japon en revendique les îles méridionales, qu'il appelle Territoires du Nord.
  countries: [Russie, Japon]
- headword: Hokkaido
  domain: islands
  kind: île
  level: 4
  child: Île du nord du Japon, couverte de neige en hiver.
  text: La plus septentrionale des quatre grandes îles japonaises. Terre du peuple aïnou, colonisée massivement à la fin du XIXe siècle, elle est une grande région agricole et forestière.
  area: 78000
  countries: [Japon]
  related: [Sapporo]
- headword: Kyushu
  domain: islands
  kind: île
  level: 4
  child: Île du sud du Japon, avec des volcans et des bains chauds.
  text: La plus méridionale des quatre grandes îles japonaises, marquée par les volcans Aso et Sakurajima. Ancienne porte d'entrée des influences étrangères, elle produit aujourd'hui des semi-conducteurs.
  area: 36800
  countries: [Japon]
  related: [Nagasaki]
- headword: Shikoku
  domain: islands
  kind: île
  level: 4
  child: Île du Japon, dont des marcheurs font le tour de temple en temple.
  text: La plus petite des quatre grandes îles japonaises, séparée de Honshu par la mer Intérieure. Montagneuse et rurale, elle est connue pour son pèlerinage aux 88 temples.
  area: 18300
  countries: [Japon]
  related: [Honshu]
- headword: Okinawa
  domain: islands
  kind: île
  level: 4
  child: Île chaude du Japon, où est né le karaté.
  text: Principale île des Ryukyu, théâtre d'une bataille très meurtrière en 1945. Administrée par les États-Unis jusqu'en 1972, elle accueille toujours de grandes bases américaines.
  area: 1200
  countries: [Japon]
  related: [îles Ryukyu]
- headword: îles Ryukyu
  domain: islands
  kind: archipel
  level: 5
  child: Long collier d'îles japonaises bordées de corail.
  text: Arc d'îles subtropicales étiré entre Kyushu et Taïwan. Il forma un royaume marchand, tributaire de la Chine, jusqu'à son annexion par le Japon en 1879.
  countries: [Japon]
  related: [Okinawa]
- headword: îles Senkaku
  domain: islands
  kind: archipel
  level: 5
  child: Petits rochers sans habitants, que plusieurs pays se disputent.
  text: Îlots inhabités de la mer de Chine orientale, administrés par le Japon et revendiqués par la Chine et par Taïwan. Leurs eaux poissonneuses sont le théâtre d'incidents répétés.
  countries: [Japon, Chine, Taïwan]
  otherNames: [Diaoyu]
- headword: Jeju
  domain: islands
  kind: île
  level: 5
  child: Île de Corée, où des femmes plongent sans bouteille pour pêcher des coquillages.
  text: La plus grande île sud-coréenne, formée par le volcan Hallasan, point culminant du pays. Son climat doux et ses tunnels de lave attirent des millions de visiteurs.
  area: 1850
  countries: [Corée du Sud]
- headword: Hainan
  domain: islands
  kind: île
  level: 4
  child: Grande île chaude du sud de la Chine, bordée de cocotiers.
  text: Île tropicale qui ferme à l'est le golfe du Tonkin. Ancienne terre d'exil, érigée en province en 1988, elle est vouée au tourisme balnéaire et au libre-échange.
  area: 34000
  countries: [Chine]
- headword: îles Spratleys
  domain: islands
  kind: archipel
  level: 4
  child: Minuscules îles de corail, que plusieurs pays d'Asie veulent posséder.
  text: Récifs et îlots revendiqués en tout ou en partie par la Chine, Taïwan, le Vietnam, les Philippines, la Malaisie et Brunei. Tous, sauf Brunei, y occupent des positions.
  countries: [Chine, Taïwan, Vietnam, Philippines, Malaisie, Brunei]
  related: [mer de Chine méridionale]
  otherNames: [Spratly]
- headword: îles Paracels
  domain: islands
  kind: archipel
  level: 5
  child: Petites îles de sable et de corail, entre la Chine et le Vietnam.
  text: Archipel corallien situé au sud-est de Hainan. La Chine le contrôle entièrement depuis 1974 et l'a militarisé ; le Vietnam et Taïwan le revendiquent.
  countries: [Chine, Vietnam, Taïwan]
  related: [mer de Chine méridionale]
- headword: Luçon
  domain: islands
  kind: île
  level: 4
  child: Grande île des Philippines, où les rizières forment des escaliers géants.
  text: Île la plus vaste et la plus peuplée des Philippines, où se trouve Manille. Elle est exposée aux typhons et aux éruptions, comme celle du Pinatubo en 1991.
  countries: [Philippines]
  related: [Manille]
  otherNames: [Luzon]
- headword: Mindanao
  domain: islands
  kind: île
  level: 5
  child: Grande île des Philippines, où poussent ananas et bananes.
  text: Deuxième île philippine, au sud de l'archipel, dominée par le mont Apo. Sa minorité musulmane a obtenu une région autonome après des décennies de conflit armé.
  countries: [Philippines]
- headword: Visayas
  domain: islands
  kind: archipel
  level: 5
  child: Îles du milieu des Philippines, aux plages de sable blanc.
  text: Groupe central des Philippines, comprenant Cebu, Negros, Panay, Leyte, Samar et Bohol. Magellan y fut tué en 1521, sur l'îlot de Mactan.
  countries: [Philippines]
- headword: Palawan
  domain: islands
  kind: île
  level: 5
  child: Longue île où l'on visite en barque une rivière sous la terre.
  text: Île étroite de l'ouest des Philippines, étirée en direction de Bornéo. Encore très boisée, elle est réputée pour ses falaises calcaires, ses lagons et ses récifs.
  countries: [Philippines]
  related: [karst]
- headword: Célèbes
  domain: islands
  kind: île
  level: 4
  child: Île d'Indonésie à quatre longs bras, comme une étoile de mer tordue.
  text: Grande île montagneuse formée de quatre péninsules, à l'est de Bornéo. Pays des Bugis et des Toraja, elle conserve des peintures rupestres parmi les plus anciennes connues.
  countries: [Indonésie]
  otherNames: [Sulawesi]
- headword: Moluques
  domain: islands
  kind: archipel
  level: 4
  child: Îles d'où viennent la noix de muscade et le clou de girofle.
  text: Archipel de l'est de l'Indonésie, entre Célèbes et la Nouvelle-Guinée. Portugais, Espagnols et Néerlandais se disputèrent ses épices aux XVIe et XVIIe siècles.
  countries: [Indonésie]
  otherNames: [îles aux Épices]
- headword: îles de la Sonde
  domain: islands
  kind: archipel
  level: 5
  child: Longue famille d'îles d'Asie, où fument beaucoup de volcans.
  text: Ensemble insulaire d'Asie du Sud-Est. On distingue les grandes, Sumatra, Java, Bornéo et Célèbes, des petites, qui s'égrènent de Bali à Timor.
  countries: [Indonésie, Malaisie, Brunei, Timor oriental]
  related: [Java, Sumatra]
- headword: Timor
  domain: islands
  kind: île
  level: 4
  child: Île au nord de l'Australie, partagée entre deux pays.
  text: La plus vaste des petites îles de la Sonde, jadis recherchée pour son santal. Sa division actuelle découle du partage colonial entre Néerlandais, à l'ouest, et Portugais, à l'est.
  area: 30800
  countries: [Indonésie, Timor oriental]
- headword: Komodo
  domain: islands
  kind: île
  level: 3
  child: Île où vivent les plus gros lézards du monde, appelés dragons.
  text: Petite île sèche d'Indonésie, entre Sumbawa et Florès. Un parc national y protège un varan géant, qui peut atteindre trois mètres de long.
  countries: [Indonésie]
- headword: Florès
  domain: islands
  kind: île
  level: 5
  child: Île d'Indonésie, où un volcan porte trois lacs de couleurs différentes.
  text: Île volcanique de la Sonde, en majorité catholique. On y a découvert en 2003 les restes d'une espèce humaine disparue, de très petite taille.
  countries: [Indonésie]
- headword: Lombok
  domain: islands
  kind: île
  level: 5
  child: Île voisine de Bali, dominée par un très haut volcan.
  text: Île indonésienne peuplée par les Sasak, au pied du Rinjani. Le détroit qui la sépare de Bali suit la ligne Wallace, grande limite entre deux faunes.
  countries: [Indonésie]
  related: [Bali]
- headword: Phuket
  domain: islands
  kind: île
  level: 4
  child: Île de Thaïlande, où l'on vient de loin pour les plages.
  text: La plus grande île thaïlandaise, dans la mer d'Andaman. Passée des mines d'étain au tourisme de masse, elle fut frappée par le tsunami de 2004.
  area: 540
  countries: [Thaïlande]
- headword: Penang
  domain: islands
  kind: île
  level: 5
  child: Île de Malaisie, aux vieilles rues pleines de boutiques colorées.
  text: Île du détroit de Malacca, comptoir britannique dès 1786. Sa ville de George Town mêle cultures chinoise, malaise et indienne ; l'électronique y est une industrie majeure.
  area: 295
  countries: [Malaisie]
- headword: îles Andaman
  domain: islands
  kind: archipel
  level: 5
  child: Îles de l'Inde couvertes de jungle, loin dans la mer.
  text: Archipel du golfe du Bengale, qui forme un territoire indien avec les Nicobar. Ancien bagne britannique, il abrite des peuples autochtones, dont les Sentinelles, qui refusent tout contact.
  countries: [Inde]
- headword: îles Laquedives
  domain: islands
  kind: archipel
  level: 6
  child: Petites îles de corail couvertes de cocotiers, près de l'Inde.
  text: Atolls de la mer d'Arabie, au large du Kerala, dans le prolongement des Maldives. Leur population, musulmane, vit de la pêche au thon et de la noix de coco.
  area: 32
  countries: [Inde]
  otherNames: [Lakshadweep]
- headword: Robben Island
  domain: islands
  kind: île
  level: 4
  child: Petite île d'Afrique du Sud, où Nelson Mandela fut longtemps prisonnier.
  text: Île basse située au large du Cap. Le régime de l'apartheid y enferma ses opposants, dont Nelson Mandela pendant dix-huit ans ; la prison est devenue un musée.
  area: 5
  countries: [Afrique du Sud]
  related: [Le Cap]
- headword: Pemba
  domain: islands
  kind: île
  level: 5
  child: Île d'Afrique très verte, où l'on récolte les clous de girofle.
  text: Deuxième grande île de l'archipel de Zanzibar, au large de la Tanzanie. Vallonnée et fertile, elle fut couverte de girofliers au XIXe siècle, sous les sultans d'origine omanaise.
  area: 990
  countries: [Zanzibar, Tanzanie]
- headword: Lamu
  domain: islands
  kind: île
  level: 5
  child: Île du Kenya, où l'on se déplace à dos d'âne dans les ruelles.
  text: Île de la côte nord kényane, bordée de mangroves. Sa vieille ville en pierre de corail est l'une des cités swahilies les mieux conservées d'Afrique de l'Est.
  countries: [Kenya]
- headword: Praslin
  domain: islands
  kind: île
  level: 5
  child: Île où un palmier donne la plus grosse graine du monde.
  text: Deuxième île granitique des Seychelles. Sa vallée de Mai, inscrite au patrimoine mondial, protège une forêt de cocotiers de mer, palmiers propres à l'archipel.
  area: 38
  countries: [Seychelles]
  related: [Mahé]
- headword: île Sainte-Marie
  domain: islands
  kind: île
  level: 5
  child: Île de Madagascar, avec un cimetière de pirates et des baleines tout près.
  text: Île étroite de la côte orientale malgache, repaire de forbans vers 1700. Les baleines à bosse viennent se reproduire dans ses eaux pendant l'hiver austral.
  countries: [Madagascar]
  otherNames: [Nosy Boraha]
- headword: îles Kerkennah
  domain: islands
  kind: archipel
  level: 5
  child: Îles de Tunisie toutes plates, où l'on pêche des poulpes.
  text: Archipel très bas au large de Sfax, menacé par la montée de la mer. Ses habitants installent sur les hauts-fonds des pêcheries fixes en palmes, les charfias.
  countries: [Tunisie]
- headword: Palm Jumeirah
  domain: islands
  kind: île artificielle
  level: 3
  child: Île fabriquée par les hommes, en forme de palmier géant.
  text: Ensemble de terres gagnées sur le golfe Persique à partir de 2001, à Dubaï. Fait de sable dragué et d'enrochements, il porte villas et hôtels de luxe.
  countries: [Émirats arabes unis]
  related: [Dubaï]
- headword: Qeshm
  domain: islands
  kind: île
  level: 6
  child: Longue île d'Iran, aux rochers sculptés par le vent et la pluie.
  text: La plus grande île du golfe Persique, le long de la côte iranienne du détroit d'Ormuz. Aride et bordée de mangroves, elle accueille une zone franche.
  area: 1490
  countries: [Iran]
  related: [golfe Persique]
- headword: Phu Quoc
  domain: islands
  kind: île
  level: 5
  child: Île du Vietnam, où l'on cultive du poivre près des plages.
  text: La plus grande île vietnamienne, dans le golfe de Thaïlande, près des côtes cambodgiennes. Réputée pour sa sauce de poisson, le nuoc-mâm, elle connaît un essor touristique rapide.
  countries: [Vietnam]
- headword: Iwo Jima
  domain: islands
  kind: île
  level: 5
  child: Petite île du Japon au sable noir, née d'un volcan.
  text: Île volcanique du Pacifique, à environ 1 200 kilomètres au sud de Tokyo. Conquise par les Américains en 1945 au prix de combats acharnés, elle fut rendue au Japon en 1968.
  countries: [Japon]
  otherNames: [Iwo To]
