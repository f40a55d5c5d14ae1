- headword: île de Ré
  domain: islands
  kind: île
  level: 2
  child: Île toute plate, où l'on pédale entre plages et maisons blanches.
  text: Île basse de la Charente-Maritime, reliée à La Rochelle par un pont depuis 1988. Marais salants, vignes et fortifications de Vauban y attirent de nombreux vacanciers.
  area: 85
  countries: [France]
  related: [La Rochelle]
  demonyms: [Rétais, Rétaise]
- headword: Belle-Île-en-Mer
  domain: islands
  kind: île
  level: 2
  child: La plus grande île bretonne, avec des rochers pointus dans les vagues.
  text: Plateau bordé de falaises, au large de Quiberon, dans le Morbihan. Une citadelle garde son port du Palais ; Monet a peint sa côte sauvage.
  area: 85
  countries: [France]
  otherNames: [Belle-Île]
  demonyms: [Bellilois, Belliloise]
- headword: Noirmoutier
  domain: islands
  kind: île
  level: 2
  child: Île de Vendée, avec une route que la mer recouvre à marée haute.
  text: Île vendéenne reliée au continent par un pont et par le Gois, une chaussée submersible. Elle produit du sel, des huîtres et des pommes de terre primeurs.
  area: 49
  countries: [France]
  related: [marée]
- headword: île d'Yeu
  domain: islands
  kind: île
  level: 3
  child: Petite île de pêcheurs, avec un vieux château sur un rocher.
  text: Île rocheuse au large de la Vendée, longtemps spécialisée dans la pêche au thon. Philippe Pétain y fut détenu de 1945 à sa mort, en 1951.
  area: 23
  countries: [France]
  demonyms: [Islais, Islaise]
- headword: Ouessant
  domain: islands
  kind: île
  level: 3
  child: Île bretonne battue par le vent, entourée de grands phares.
  text: Île de la mer d'Iroise, à l'extrémité occidentale de la France métropolitaine. Au large de ses récifs passe un couloir de navigation très fréquenté, à l'entrée de la Manche.
  area: 16
  countries: [France]
  demonyms: [Ouessantin, Ouessantine]
- headword: île de Sein
  domain: islands
  kind: île
  level: 4
  child: Minuscule île bretonne, si plate que les tempêtes peuvent l'inonder.
  text: Île très basse, au large de la pointe du Raz. Presque tous ses hommes valides gagnèrent l'Angleterre en juin 1940, ce qui lui valut la croix de la Libération.
  countries: [France]
  demonyms: [Sénan, Sénane]
- headword: Groix
  domain: islands
  kind: île
  level: 4
  child: Île bretonne dont le clocher porte un thon à la place du coq.
  text: Île du Morbihan, face à Lorient. Premier port thonier français au début du XXe siècle, elle protège dans une réserve des roches rares, dont des schistes bleus.
  area: 15
  countries: [France]
  demonyms: [Groisillon, Groisillonne]
- headword: Bréhat
  domain: islands
  kind: île
  level: 3
  child: Petite île bretonne sans voitures, pleine de fleurs et de rochers roses.
  text: Île de granite rose des Côtes-d'Armor, au large de Paimpol. Ses hivers très doux permettent aux mimosas, aux agapanthes et aux palmiers d'y pousser.
  area: 3
  countries: [France]
  demonyms: [Bréhatin, Bréhatine]
- headword: îles Chausey
  domain: islands
  kind: archipel
  level: 4
  child: Îlots de Normandie, bien plus nombreux quand la mer se retire.
  text: Archipel granitique rattaché à Granville, dont les très fortes marées découvrent un immense estran. Ses carrières ont fourni des pierres à l'abbaye du Mont-Saint-Michel.
  countries: [France]
  related: [estran]
- headword: Mont-Saint-Michel
  domain: islands
  kind: îlot
  level: 1
  child: Rocher coiffé d'une abbaye, que la mer entoure aux grandes marées.
  text: Îlot granitique de Normandie, couronné d'une abbaye médiévale, au fond d'une baie aux marées exceptionnelles. De grands travaux achevés en 2015 luttent contre son ensablement.
  countries: [France]
  related: [marée]
- headword: îles d'Hyères
  domain: islands
  kind: archipel
  level: 4
  child: Petites îles du Midi, couvertes de pins et bordées d'eau claire.
  text: Archipel varois qui prolonge en mer le massif des Maures. Il comprend Porquerolles, Port-Cros et l'île du Levant, en grande partie occupée par l'armée.
  countries: [France]
  otherNames: [îles d'Or]
  related: [Porquerolles, Port-Cros]
- headword: Porquerolles
  domain: islands
  kind: île
  level: 3
  child: Île de Provence, où l'on va à la plage à vélo.
  text: La plus grande des îles d'Hyères, face à la presqu'île de Giens. Achetée en majeure partie par l'État en 1971, elle a échappé à l'urbanisation.
  area: 12.5
  countries: [France]
  related: [îles d'Hyères]
- headword: Port-Cros
  domain: islands
  kind: île
  level: 4
  child: Petite île protégée, où l'on nage au milieu des poissons.
  text: Île boisée du Var, protégée depuis 1963 par un parc national à la fois terrestre et marin. Ses eaux abritent des mérous et des herbiers de posidonie.
  area: 7
  countries: [France]
  related: [parc national]
- headword: îles de Lérins
  domain: islands
  kind: archipel
  level: 4
  child: Îles en face de Cannes, avec un fort et un monastère.
  text: Petit archipel de la Côte d'Azur. Saint-Honorat abrite un monastère fondé au début du Ve siècle ; le Masque de fer fut emprisonné à Sainte-Marguerite.
  countries: [France]
  related: [Cannes]
- headword: île de la Cité
  domain: islands
  kind: île fluviale
  level: 2
  child: Île au milieu de Paris, où se dresse la cathédrale Notre-Dame.
  text: Île de la Seine et cœur historique de Paris. Elle réunissait au Moyen Âge la cathédrale et le palais royal, dont subsistent la Sainte-Chapelle et la Conciergerie.
  countries: [France]
  related: [Paris, Seine]
- headword: Cotentin
  domain: islands
  kind: presqu'île
  level: 3
  child: Bout de la Normandie qui s'avance dans la mer comme un pouce.
  text: Avancée bocagère du Massif armoricain dans la Manche. Elle porte le port de Cherbourg et d'importants sites nucléaires, à la Hague et à Flamanville.
  countries: [France]
  related: [Cherbourg, Manche]
- headword: presqu'île de Quiberon
  domain: islands
  kind: presqu'île
  level: 4
  child: Long doigt de terre breton, attaché à la côte par du sable.
  text: Ancienne île du Morbihan, soudée au continent par un tombolo. Sa côte sauvage, à l'ouest, s'oppose aux plages abritées de la baie, à l'est.
  countries: [France]
  related: [tombolo]
- headword: presqu'île de Crozon
  domain: islands
  kind: presqu'île
  level: 4
  child: Bout de Bretagne en forme de croix, bordé de hautes falaises.
  text: Avancée du Finistère entre la rade de Brest et la baie de Douarnenez. Connue pour ses falaises de grès, elle abrite la base de sous-marins de l'île Longue.
  countries: [France]
  related: [Brest]
- headword: îles Anglo-Normandes
  domain: islands
  kind: archipel
  level: 3
  child: Îles toutes proches de la France, où l'on parle anglais.
  text: Archipel situé à l'ouest du Cotentin, reste du duché de Normandie. Ses deux bailliages dépendent de la Couronne britannique sans faire partie du Royaume-Uni.
  countries: [Jersey, Guernesey, Sercq]
- headword: îles Britanniques
  domain: islands
  kind: archipel
  level: 3
  child: Groupe d'îles vertes et pluvieuses, au nord-ouest de la France.
  text: Ensemble formé par la Grande-Bretagne, l'Irlande et des milliers d'îles plus petites. L'expression est rejetée par beaucoup d'Irlandais, qui y voient un héritage colonial.
  area: 315000
  countries: [Royaume-Uni, Irlande, Île de Man]
  related: [Grande-Bretagne]
- headword: île de Wight
  domain: islands
  kind: île
  level: 4
  child: Île anglaise aux falaises blanches, entourée de voiliers.
  text: Île de la Manche, séparée de l'Angleterre par le Solent. Villégiature de la reine Victoria, elle est connue pour les régates de Cowes et son festival de rock.
  area: 380
  countries: [Royaume-Uni]
- headword: Hébrides
  domain: islands
  kind: archipel
  level: 4
  child: Îles d'Écosse pleines de vent, de moutons et de lacs.
  text: Double chapelet d'îles de l'ouest de l'Écosse, longtemps sous domination norvégienne. Bastion de la langue gaélique, elles produisent du tweed et du whisky.
  countries: [Écosse, Royaume-Uni]
  related: [Skye]
- headword: Skye
  domain: islands
  kind: île
  level: 4
  child: Île d'Écosse aux montagnes noires, souvent cachées dans la brume.
  text: La plus grande des Hébrides intérieures, reliée à l'Écosse par un pont depuis 1995. Ses reliefs d'origine volcanique, dont les Cuillin, attirent de nombreux randonneurs.
  area: 1650
  countries: [Écosse, Royaume-Uni]
  related: [Hébrides]
- headword: Shetland
  domain: islands
  kind: archipel
  level: 4
  child: Îles d'Écosse d'où viennent de tout petits poneys.
  text: Archipel le plus septentrional du Royaume-Uni, norvégien jusqu'au XVe siècle. Il vit de la pêche, de la laine et du pétrole de la mer du Nord.
  area: 1470
  countries: [Écosse, Royaume-Uni]
- headword: Orcades
  domain: islands
  kind: archipel
  level: 5
  child: Îles d'Écosse où se dressent de très vieux cercles de pierres.
  text: Archipel proche de la pointe nord de l'Écosse, riche en monuments néolithiques. Sa rade de Scapa Flow abrita la flotte britannique pendant les deux guerres mondiales.
  area: 990
  countries: [Écosse, Royaume-Uni]
- headword: îles d'Aran
  domain: islands
  kind: archipel
  level: 5
  child: Trois îles d'Irlande couvertes de petits murs de pierre.
  text: Trois îles calcaires à l'entrée de la baie de Galway. On y parle irlandais ; leurs champs minuscules ont été créés avec du sable et des algues.
  countries: [Irlande]
- headword: îles Lofoten
  domain: islands
  kind: archipel
  level: 4
  child: Îles de Norvège, aux cabanes rouges sous des montagnes pointues.
  text: Archipel montagneux situé au nord du cercle polaire, au climat adouci par l'Atlantique. La morue, pêchée en hiver, y sèche en plein air depuis des siècles.
  countries: [Norvège]
  related: [fjord]
- headword: Spitzberg
  domain: islands
  kind: île
  level: 4
  child: Grande île glacée du Nord, où rôdent les ours blancs.
  text: Principale île de l'archipel norvégien du Svalbard, reconnue par Barents en 1596. Couverte de glaciers, elle est passée du charbon à la recherche polaire et au tourisme.
  area: 38000
  countries: [Svalbard et Jan Mayen, Norvège]
- headword: Seeland
  domain: islands
  kind: île
  level: 4
  child: Île du Danemark où se trouve la capitale, Copenhague.
  text: Île la plus peuplée du Danemark, entre le Grand Belt et l'Øresund. Des ponts et des tunnels la relient à la Fionie et à la Suède.
  area: 7000
  countries: [Danemark]
  otherNames: [Sjælland]
  related: [Copenhague]
- headword: Fionie
  domain: islands
  kind: île
  level: 5
  child: Île danoise où est né Andersen, l'auteur du Vilain Petit Canard.
  text: Île fertile située entre le Jutland et Seeland, surnommée le jardin du Danemark. Sa ville principale est Odense, patrie du conteur Andersen.
  area: 3000
  countries: [Danemark]
  otherNames: [Fyn]
- headword: Jutland
  domain: islands
  kind: péninsule
  level: 4
  child: Grande pointe de terre plate, qui forme l'essentiel du Danemark.
  text: Péninsule basse séparant la mer du Nord de la Baltique, danoise au nord et allemande au sud. Une grande bataille navale se livra à son large en 1916.
  countries: [Danemark, Allemagne]
- headword: Bornholm
  domain: islands
  kind: île
  level: 5
  child: Île danoise où l'on voit des églises toutes rondes.
  text: Île rocheuse de la Baltique, plus proche de la Suède que du reste du Danemark. Elle est connue pour ses harengs fumés et ses églises médiévales fortifiées.
  area: 590
  countries: [Danemark]
- headword: Gotland
  domain: islands
  kind: île
  level: 5
  child: Île de Suède où l'on a retrouvé des trésors vikings.
  text: La plus grande île suédoise, plateau calcaire en position stratégique au centre de la Baltique. Visby, son chef-lieu fortifié, fut une puissante cité de la Hanse.
  area: 3000
  countries: [Suède]
  related: [mer Baltique]
- headword: Rügen
  domain: islands
  kind: île
  level: 5
  child: Île d'Allemagne, avec des falaises blanches comme la craie.
  text: La plus grande île allemande, dans la Baltique, face à Stralsund. Bordée de stations balnéaires, elle a inspiré le peintre romantique Caspar David Friedrich.
  area: 926
  countries: [Allemagne]
- headword: îles de la Frise
  domain: islands
  kind: archipel
  level: 5
  child: Longue file d'îles de sable, où se reposent les phoques.
  text: Chapelet d'îles basses et dunaires de la mer du Nord. Il abrite la mer des Wadden, immense étendue de vasières où font halte des millions d'oiseaux migrateurs.
  countries: [Pays-Bas, Allemagne, Danemark]
- headword: péninsule Scandinave
  domain: islands
  kind: péninsule
  level: 3
  child: Grande terre du nord de l'Europe, couverte de forêts et de lacs.
  text: La plus vaste péninsule d'Europe, entre l'Atlantique et la Baltique. Modelée par les glaciers, elle oppose une façade occidentale à fjords à des plateaux forestiers inclinés vers l'est.
  countries: [Norvège, Suède, Finlande]
  related: [fjord]
- headword: péninsule Ibérique
  domain: islands
  kind: péninsule
  level: 3
  child: Grande terre presque carrée, que se partagent surtout l'Espagne et le Portugal.
  text: Extrémité sud-ouest de l'Europe, entre Atlantique et Méditerranée, fermée au nord par les Pyrénées. Un vaste plateau, la Meseta, en occupe le centre.
  area: 580000
  countries: [Espagne, Portugal, Andorre, Gibraltar]
  related: [Pyrénées]
- headword: péninsule des Balkans
  domain: islands
  kind: péninsule
  level: 3
  child: Région pleine de montagnes, au sud-est de l'Europe, avec la Grèce au bout.
  text: Ensemble montagneux compris entre l'Adriatique, la mer Égée et la mer Noire. Longtemps ottoman, il forme une mosaïque de peuples, de langues et de religions.
  countries: [Grèce, Albanie, Bulgarie, Macédoine du Nord, Kosovo, Serbie, Monténégro, Bosnie-Herzégovine, Croatie]
- headword: Crimée
  domain: islands
  kind: péninsule
  level: 3
  child: Terre presque entourée par la mer Noire, avec des plages au pied des montagnes.
  text: Péninsule de la mer Noire, internationalement reconnue comme ukrainienne. La Russie l'occupe depuis son annexion de 2014, rejetée par l'Ukraine et par l'Assemblée générale des Nations unies.
  area: 27000
  countries: [Ukraine, Russie]
  related: [mer Noire]
- headword: péninsule de Kola
  domain: islands
  kind: péninsule
  level: 5
  child: Terre froide du nord de la Russie, où vivent des rennes.
  text: Avancée située entre la mer de Barents et la mer Blanche. Riche en nickel et en apatite, elle abrite les bases de la flotte russe du Nord.
  countries: [Russie]
  related: [Mourmansk]
- headword: Nouvelle-Zemble
  domain: islands
  kind: archipel
  level: 5
  child: Deux longues îles glacées, tout au nord de la Russie.
  text: Archipel arctique qui prolonge l'Oural entre les mers de Barents et de Kara. L'URSS y fit exploser en 1961 la plus puissante bombe nucléaire jamais testée.
  countries: [Russie]
- headword: Majorque
  domain: islands
  kind: île
  level: 3
  child: Grande île d'Espagne, où beaucoup de familles passent leurs vacances.
  text: La plus grande des Baléares, bordée au nord-ouest par la serra de Tramuntana. Autour de Palma, elle est devenue dès les années 1960 un symbole du tourisme de masse.
  area: 3640
  countries: [Espagne]
  related: [Baléares]
  demonyms: [Majorquin, Majorquine]
- headword: Minorque
  domain: islands
  kind: île
  level: 4
  child: Île d'Espagne tranquille, aux petites plages cachées entre les rochers.
  text: La plus orientale des Baléares, classée réserve de biosphère. Riche en monuments préhistoriques, elle fut disputée au XVIIIe siècle pour la rade de Mahón.
  area: 700
  countries: [Espagne]
  related: [Baléares]
- headword: Ibiza
  domain: islands
  kind: île
  level: 3
  child: Île d'Espagne aux maisons blanches, où l'on danse toute la nuit.
  text: Île des Baléares colonisée par les Phéniciens, qui a longtemps vécu de ses salines. Refuge des hippies dans les années 1960, elle est devenue une capitale de la fête.
  area: 570
  countries: [Espagne]
  related: [Baléares]
  otherNames: [Eivissa]
- headword: Tenerife
  domain: islands
  kind: île
  level: 3
  child: Île des Canaries, dominée par un volcan géant.
  text: La plus vaste des Canaries, au large de l'Afrique. Très touristique, elle porte le volcan Teide, point culminant de l'Espagne, qui sépare un nord humide d'un sud aride.
  area: 2034
  countries: [Canaries, Espagne]
  otherNames: [Ténériffe]
- headword: Grande Canarie
  domain: islands
  kind: île
  level: 4
  child: Île toute ronde, avec des dunes au bord de l'océan.
  text: Île volcanique espagnole de l'Atlantique, entaillée de ravins rayonnants. Elle porte le grand port de Las Palmas au nord et les dunes de Maspalomas au sud.
  area: 1560
  countries: [Canaries, Espagne]
- headword: Lanzarote
  domain: islands
  kind: île
  level: 4
  child: Île couverte de lave noire, qui ressemble à la Lune.
  text: Île aride du nord-est des Canaries, remodelée par les éruptions de 1730 à 1736. La vigne y pousse dans des creux aménagés dans les cendres volcaniques.
  area: 846
  countries: [Canaries, Espagne]
- headword: Fuerteventura
  domain: islands
  kind: île
  level: 4
  child: Île sèche et venteuse, avec de longues plages et beaucoup de chèvres.
  text: Île des Canaries la plus proche de l'Afrique, à une centaine de kilomètres. Ses vieux reliefs volcaniques, usés et désertiques, bordent des plages balayées par l'alizé.
  area: 1660
  countries: [Canaries, Espagne]
- headword: île d'Elbe
  domain: islands
  kind: île
  level: 3
  child: Petite île d'Italie, où Napoléon fut envoyé après une défaite.
  text: Principale île de l'archipel toscan, entre la Corse et l'Italie, exploitée pour son fer dès l'Antiquité. Napoléon y régna en exil de mai 1814 à février 1815.
  area: 224
  countries: [Italie]
- headword: Capri
  domain: islands
  kind: île
  level: 3
  child: Petite île d'Italie, avec une grotte où l'eau brille tout en bleu.
  text: Île calcaire escarpée, à l'entrée du golfe de Naples. Résidence de l'empereur Tibère, elle est depuis le XIXe siècle une villégiature d'artistes et de célébrités.
  area: 10
  countries: [Italie]
  related: [Naples]
- headword: îles Éoliennes
  domain: islands
  kind: archipel
  level: 4
  child: Sept îles d'Italie nées de volcans, dont certains fument encore.
  text: Archipel volcanique situé au nord de la Sicile. Deux de ses îles, Stromboli et Vulcano, ont donné leur nom à des types d'éruption.
  area: 115
  countries: [Italie]
  otherNames: [îles Lipari]
  related: [Sicile]
- headword: Lampedusa
  domain: islands
  kind: île
  level: 4
  child: Petite île d'Italie, où arrivent des barques venues d'Afrique.
  text: Île italienne plus proche de la Tunisie que de la Sicile. Elle est l'un des principaux points d'arrivée des migrants qui traversent la Méditerranée centrale.
  area: 20
  countries: [Italie]
  related: [migration]
- headword: Gozo
  domain: islands
  kind: île
  level: 5
  child: Petite île voisine de Malte, avec des temples plus vieux que les pyramides.
  text: Deuxième île de l'archipel maltais, restée plus rurale que sa voisine. Elle conserve les temples néolithiques de Ġgantija ; une tradition y place la grotte de Calypso.
  area: 67
  countries: [Malte]
- headword: Cyclades
  domain: islands
  kind: archipel
  level: 3
  child: Îles grecques aux maisons blanches et aux volets bleus.
  text: Archipel sec et venteux de la mer Égée, qui doit son nom au cercle qu'il forme autour de Délos. Foyer d'une civilisation de l'âge du bronze, il vit du tourisme.
  area: 2570
  countries: [Grèce]
  related: [mer Égée, Santorin, Délos]
- headword: Santorin
  domain: islands
  kind: île
  level: 3
  child: Île grecque dont les villages blancs sont perchés au bord d'un volcan.
  text: Île volcanique des Cyclades, en croissant autour d'une caldeira noyée. Une éruption colossale y ensevelit la ville d'Akrotiri vers 1600 avant notre ère.
  area: 76
  countries: [Grèce]
  otherNames: [Théra]
  related: [caldeira, Cyclades]
- headword: Mykonos
  domain: islands
  kind: île
  level: 4
  child: Île grecque connue pour ses moulins à vent tout blancs.
  text: Île granitique et aride des Cyclades, voisine de Délos. Ancienne terre de marins, elle est devenue l'une des destinations festives les plus fréquentées de la Méditerranée.
  area: 86
  countries: [Grèce]
  related: [Cyclades]
- headword: Délos
  domain: islands
  kind: île
  level: 4
  child: Petite île grecque, où des lions de pierre gardent des ruines.
  text: Îlot des Cyclades où la mythologie fait naître Apollon et Artémis. Grand sanctuaire, siège d'une ligue dominée par Athènes, puis port marchand, c'est un vaste site archéologique.
  countries: [Grèce]
  related: [Cyclades]
- headword: Naxos
  domain: islands
  kind: île
  level: 4
  child: Île grecque où une grande porte de marbre se dresse face à la mer.
  text: La plus vaste et la plus fertile des Cyclades, riche en marbre et en émeri. Selon le mythe, Thésée y abandonna Ariane.
  area: 430
  countries: [Grèce]
  related: [Cyclades]
- headword: Rhodes
  domain: islands
  kind: île
  level: 3
  child: Île grecque où se dressait autrefois une statue géante.
  text: Principale île du Dodécanèse, près de la Turquie. Célèbre dans l'Antiquité pour son Colosse, elle fut fortifiée par les chevaliers de Saint-Jean, vaincus par les Ottomans en 1522.
  area: 1400
  countries: [Grèce]
  related: [Dodécanèse]
- headword: Dodécanèse
  domain: islands
  kind: archipel
  level: 5
  child: Groupe d'îles grecques dont le nom veut dire « douze îles ».
  text: Archipel du sud-est de la mer Égée, qui comprend Rhodes, Kos et Patmos. Ottoman, puis occupé par l'Italie en 1912, il fut cédé à la Grèce en 1947.
  area: 2700
  countries: [Grèce]
  related: [Rhodes]
- headword: Corfou
  domain: islands
  kind: île
  level: 4
  child: Île grecque très verte, couverte d'oliviers.
  text: Île de la mer Ionienne, face à l'Albanie, à l'entrée de l'Adriatique. Quatre siècles de domination vénitienne ont marqué sa capitale fortifiée.
  area: 590
  countries: [Grèce]
  formerNames: [Corcyre]
- headword: Ithaque
  domain: islands
  kind: île
  level: 4
  child: Petite île grecque où Ulysse rentre après son très long voyage.
  text: Île montagneuse de la mer Ionienne, voisine de Céphalonie. La tradition y reconnaît le royaume d'Ulysse chanté par Homère, bien que cette identification soit discutée.
  area: 96
  countries: [Grèce]
- headword: Lesbos
  domain: islands
  kind: île
  level: 4
  child: Grande île grecque pleine d'oliviers, tout près de la Turquie.
  text: Île du nord-est de la mer Égée, patrie de la poétesse Sappho. Proche de la côte turque, elle fut en 2015 une grande porte d'entrée des réfugiés en Europe.
  area: 1630
  countries: [Grèce]
- headword: Eubée
  domain: islands
  kind: île
  level: 5
  child: Longue île grecque, si proche de la côte qu'un petit pont suffit.
  text: Deuxième île de Grèce par la superficie, allongée face à l'Attique et à la Béotie. Le détroit de l'Euripe, aux courants changeants, la sépare du continent.
  area: 3680
  countries: [Grèce]
- headword: Péloponnèse
  domain: islands
  kind: péninsule
  level: 3
  child: Le sud de la Grèce, qui ressemble à une main posée sur la mer.
  text: Péninsule montagneuse rattachée à la Grèce centrale par l'isthme de Corinthe, que coupe un canal. Elle abrite les sites de Mycènes, de Sparte, d'Olympie et d'Épidaure.
  area: 21500
  countries: [Grèce]
  formerNames: [Morée]
  related: [isthme]
- headword: île d'Aix
  domain: islands
  kind: île
  level: 4
  child: Toute petite île en forme de croissant, voisine du fort Boyard.
  text: Île fortifiée de la Charente-Maritime, qui défendait l'accès à l'arsenal de Rochefort. Napoléon y passa ses derniers jours sur le sol français, en juillet 1815.
  countries: [France]
  related: [île d'Oléron]
- headword: île de Batz
  domain: islands
  kind: île
  level: 4
  child: Petite île bretonne, où poussent des pommes de terre et des palmiers.
  text: Île du nord du Finistère, face à Roscoff. La douceur de son climat favorise les légumes primeurs, traditionnellement fertilisés au goémon, et un jardin de plantes exotiques.
  area: 3
  countries: [France]
- headword: Molène
  domain: islands
  kind: île
  level: 5
  child: Minuscule île bretonne, entourée de phoques et de dauphins.
  text: Île basse de la mer d'Iroise, entre Le Conquet et Ouessant. L'archipel dont elle est le centre possède de très vastes champs d'algues, récoltées par les goémoniers.
  countries: [France]
  related: [Ouessant]
- headword: archipel des Glénan
  domain: islands
  kind: archipel
  level: 4
  child: Îlots bretons au sable blanc, où l'on apprend à faire de la voile.
  text: Groupe d'îlots du sud du Finistère, au large de Concarneau, disposés autour d'eaux claires et peu profondes. Une célèbre école de voile y est née en 1947.
  countries: [France]
- headword: îles du Frioul
  domain: islands
  kind: archipel
  level: 4
  child: Îles de roche blanche, juste en face de Marseille.
  text: Archipel calcaire et aride de la rade de Marseille, ancien lieu de quarantaine. Il comprend l'îlot du château d'If, rendu célèbre par Le Comte de Monte-Cristo.
  countries: [France]
  related: [Marseille]
- headword: îles Lavezzi
  domain: islands
  kind: archipel
  level: 5
  child: Îlots faits de gros rochers ronds, tout au sud de la Corse.
  text: Archipel granitique des bouches de Bonifacio, classé réserve naturelle. La frégate La Sémillante s'y brisa en 1855, sans laisser aucun survivant.
  countries: [France]
  related: [Corse]
- headword: île Saint-Louis
  domain: islands
  kind: île fluviale
  level: 4
  child: Petite île de Paris, où l'on se promène en mangeant des glaces.
  text: Île de la Seine, juste en amont de Notre-Dame. Formée par la réunion de deux îlots et lotie au XVIIe siècle, elle est bordée d'hôtels particuliers.
  countries: [France]
  related: [Paris, île de la Cité]
- headword: îles Scilly
  domain: islands
  kind: archipel
  level: 5
  child: Petites îles anglaises, où les fleurs s'ouvrent dès l'hiver.
  text: Archipel granitique au large de la pointe des Cornouailles, longtemps redouté pour ses naufrages. Son climat très doux permet la culture précoce des narcisses.
  area: 16
  countries: [Royaume-Uni]
  otherNames: [Sorlingues]
- headword: Ischia
  domain: islands
  kind: île
  level: 5
  child: Île d'Italie où l'on se baigne dans des sources chaudes.
  text: La plus grande île du golfe de Naples, d'origine volcanique. Colonisée par les Grecs dès le VIIIe siècle avant notre ère, elle vit aujourd'hui du thermalisme.
  area: 46
  countries: [Italie]
  related: [Naples]
- headword: Murano
  domain: islands
  kind: île
  level: 4
  child: Île près de Venise, où l'on souffle le verre pour faire des vases.
  text: Groupe d'îlots de la lagune vénitienne, reliés par des ponts. Les fours des verriers y furent regroupés en 1291, afin de protéger la cité des incendies.
  countries: [Italie]
  related: [Venise]
- headword: îles Ioniennes
  domain: islands
  kind: archipel
  level: 5
  child: Îles grecques très vertes, du côté de l'Italie.
  text: Archipel de l'ouest de la Grèce, comprenant Corfou, Céphalonie, Zante et Ithaque. Longtemps vénitien, puis sous protectorat britannique, il a rejoint le royaume hellénique en 1864.
  countries: [Grèce]
  related: [Corfou, Ithaque]
- headword: Samos
  domain: islands
  kind: île
  level: 5
  child: Île grecque couverte de vignes, où est né le savant Pythagore.
  text: Île de la mer Égée, à moins de deux kilomètres de la Turquie. Puissance maritime sous le tyran Polycrate, elle conserve un sanctuaire d'Héra et produit un muscat réputé.
  area: 477
  countries: [Grèce]
- headword: Milos
  domain: islands
  kind: île
  level: 5
  child: Île grecque où l'on a trouvé une célèbre statue sans bras.
  text: Île volcanique des Cyclades, qui exportait son obsidienne dès la préhistoire. Un paysan y découvrit en 1820 la Vénus aujourd'hui exposée au Louvre.
  countries: [Grèce]
  otherNames: [Milo]
  related: [Cyclades]
- headword: La Palma
  domain: islands
  kind: île
  level: 5
  child: Île des Canaries, d'où de grands télescopes regardent les étoiles.
  text: Île escarpée et boisée du nord-ouest des Canaries, productrice de bananes. Elle porte un grand observatoire astronomique ; une éruption y a détruit de nombreuses maisons en 2021.
  area: 708
  countries: [Canaries, Espagne]
- headword: São Miguel
  domain: islands
  kind: île
  level: 5
  child: Île très verte, avec des lacs au fond de ses volcans.
  text: La plus vaste et la plus peuplée des Açores, autour de Ponta Delgada. Entre caldeiras et sources chaudes, on y produit du lait, du thé et des ananas.
  area: 745
  countries: [Açores, Portugal]
- headword: Hvar
  domain: islands
  kind: île
  level: 5
  child: Île de Croatie, très ensoleillée et parfumée de lavande.
  text: Île allongée de la côte dalmate, ancienne escale de la flotte vénitienne. Sa plaine de Stari Grad conserve le découpage des champs tracé par des colons grecs.
  area: 300
  countries: [Croatie]
- headword: Saaremaa
  domain: islands
  kind: île
  level: 6
  child: Île d'Estonie, où une météorite a creusé un petit lac rond.
  text: La plus grande île estonienne, plateau calcaire bas qui ferme le golfe de Riga. Zone militaire d'accès restreint à l'époque soviétique, elle a gardé forêts et landes à genévriers.
  area: 2670
  countries: [Estonie]
- headword: Öland
  domain: islands
  kind: île
  level: 6
  child: Longue île de Suède, couverte de moulins à vent.
  text: Île étroite de la Baltique, reliée à Kalmar par un pont. Sa partie sud, plateau calcaire à la végétation rase, forme un paysage agricole inscrit au patrimoine mondial.
  area: 1340
  countries: [Suède]
- headword: terre François-Joseph
  domain: islands
  kind: archipel
  level: 6
  child: Îles couvertes de glace, tout près du pôle Nord, où vivent des morses.
  text: Archipel russe de près de deux cents îles, le plus septentrional de l'Eurasie. Une expédition austro-hongroise lui donna en 1873 le nom de son empereur.
  area: 16100
  countries: [Russie]
- headword: péninsule Italienne
  domain: islands
  kind: péninsule
  level: 3
  child: Longue terre en forme de botte, au milieu de la Méditerranée.
  text: Avancée d'environ mille kilomètres au sud de la plaine du Pô, entre les mers Tyrrhénienne et Adriatique. Parcourue par les Apennins, elle est exposée aux séismes et aux éruptions.
  countries: [Italie, Saint-Marin, Vatican]
