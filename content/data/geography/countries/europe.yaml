- name: la France
  code: FR
  level: 1
  child: Pays de la tour Eiffel, dont la forme ressemble à un hexagone, une figure à six côtés.
  text: République ouverte sur l'Atlantique, la Manche et la Méditerranée, le plus vaste État de l'Union européenne. Ses territoires d'outre-mer lui donnent aussi des frontières avec le Brésil, le Suriname et Sint Maarten.
  capitals: [Paris]
  languages: [français]
  highestPoint: [mont Blanc, 4806]
  demonyms: [Français, Française]
  flag: Trois bandes verticales, bleue, blanche et rouge.
  flagHistory: Né de la cocarde révolutionnaire de 1789, il prend son dessin actuel en 1794. Le drapeau blanc le remplace sous la Restauration, jusqu'en 1830.
  formerNames: [Gaule (Antiquité), Francie occidentale (IXe-Xe siècles)]
  otherNames: [République française, Hexagone]
  dispute: La France administre Mayotte, revendiquée par les Comores, et les îles Éparses, revendiquées par Madagascar ou, pour Tromelin, par Maurice. L'Assemblée générale de l'ONU a appuyé les demandes comorienne et malgache. Le tracé de la frontière au sommet du mont Blanc diffère selon les cartes françaises et italiennes. Le Suriname revendique une zone de la Guyane, et le Vanuatu les îlots Matthew et Hunter.
- name: l'Allemagne
  code: DE
  level: 1
  child: Grand pays voisin de la France, connu pour ses forêts, ses voitures et ses bretzels.
  text: République fédérale de seize Länder, qui s'étend de la mer du Nord et de la Baltique jusqu'aux Alpes. Réunifiée en 1990, elle est le pays le plus peuplé et la première économie de l'Union européenne.
  capitals: [Berlin]
  languages: [allemand]
  highestPoint: [Zugspitze, 2962]
  demonyms: [Allemand, Allemande]
  wrongDemonyms: [Allemagnais, Allemagnol, Allemagnien]
  flag: Trois bandes horizontales, noire, rouge et or.
  flagHistory: Couleurs des libéraux de 1848, adoptées par la république de Weimar en 1919. Supprimées par les nazis en 1933, elles sont rétablies en 1949.
  formerNames: [Empire allemand (1871-1918), RDA (partie est de 1949 à 1990)]
  otherNames: [RFA, Deutschland]
- name: l'Espagne
  code: ES
  level: 1
  child: Pays ensoleillé de l'autre côté des Pyrénées, où l'on danse le flamenco et mange la paella.
  text: Royaume qui occupe l'essentiel de la péninsule Ibérique, autour du haut plateau de la Meseta. Il compte dix-sept communautés autonomes, dont les archipels des Baléares et des Canaries.
  capitals: [Madrid]
  languages: [espagnol, catalan, galicien, basque]
  highestPoint: [Teide, 3715]
  demonyms: [Espagnol, Espagnole]
  wrongDemonyms: [Espagnais, Espagnien, Espagnois]
  flag: Une large bande horizontale jaune entre deux bandes rouges, avec des armoiries entre deux colonnes.
  flagHistory: Charles III choisit le rouge et le jaune en 1785 pour que ses navires se reconnaissent de loin. Les armoiries actuelles datent de 1981.
  dispute: L'Espagne revendique Gibraltar, administré par le Royaume-Uni et inscrit par l'ONU parmi les territoires non autonomes. Elle administre Ceuta, Melilla et plusieurs îlots que revendique le Maroc, ainsi qu'Olivence, dont le Portugal conteste la cession.
- name: l'Italie
  code: IT
  level: 1
  child: Pays en forme de botte, d'où viennent la pizza et les spaghettis.
  text: Péninsule méditerranéenne fermée au nord par les Alpes et parcourue par les Apennins, à laquelle s'ajoutent la Sicile et la Sardaigne. Berceau de Rome et de la Renaissance, elle est devenue un royaume unifié en 1861.
  capitals: [Rome]
  languages: [italien]
  highestPoint: mont Blanc, 4 806 m, ou mont Blanc de Courmayeur, 4 748 m, selon le tracé retenu
  demonyms: [Italien, Italienne]
  wrongDemonyms: [Italais, Italois, Italain]
  flag: Trois bandes verticales, verte, blanche et rouge.
  flagHistory: Inspiré du tricolore français, il apparaît en 1797 dans la République cispadane. Les armes de la maison de Savoie en sont retirées en 1946, avec la fin de la monarchie.
  dispute: Les cartes italiennes font passer la frontière par le sommet du mont Blanc ; les cartes françaises placent celui-ci entièrement en France.
- name: le Royaume-Uni
  code: GB
  level: 1
  child: Pays de l'autre côté de la Manche, avec un roi et des bus rouges à deux étages.
  text: Monarchie parlementaire insulaire formée de l'Angleterre, de l'Écosse, du pays de Galles et de l'Irlande du Nord. Foyer de la révolution industrielle, elle a quitté l'Union européenne en 2020.
  capitals: [Londres]
  languages: [anglais]
  highestPoint: [Ben Nevis, 1345]
  demonyms: [Britannique]
  wrongDemonyms: [Royaumien, Britannais, Britannois]
  flag: Une croix droite et une croix en diagonale, rouges bordées de blanc, sur fond bleu.
  flagHistory: L'Union Jack superpose depuis 1606 les croix de saint Georges, pour l'Angleterre, et de saint André, pour l'Écosse. Celle de saint Patrick, pour l'Irlande, s'y ajoute en 1801.
  otherNames: [UK]
  dispute: Le Royaume-Uni administre Gibraltar, revendiqué par l'Espagne, et les Malouines, revendiquées par l'Argentine ; l'ONU les classe comme territoires non autonomes. En 2025, il a signé un traité prévoyant le transfert des Chagos à Maurice, qui les revendique avec l'appui de l'Assemblée générale de l'ONU.
- name: la Belgique
  code: BE
  level: 1
  child: Petit pays au nord de la France, célèbre pour ses frites, ses gaufres et ses bandes dessinées.
  text: Royaume fédéral riverain de la mer du Nord, composé de la Flandre, de la Wallonie et de Bruxelles. Densément peuplé, il accueille les principales institutions de l'Union européenne.
  capitals: [Bruxelles]
  languages: [néerlandais, français, allemand]
  highestPoint: [signal de Botrange, 694]
  demonyms: [Belge]
  wrongDemonyms: [Belgiquais, Belgien, Belgeois]
  independence: 1830
  flag: Trois bandes verticales, noire, jaune et rouge.
  flagHistory: Il reprend les couleurs du duché de Brabant. Horizontales pendant la révolution de 1830, les bandes deviennent verticales en 1831.
  formerNames: [Pays-Bas autrichiens (XVIIIe siècle)]
- name: la Suisse
  code: CH
  level: 1
  child: Pays de montagnes et de lacs, connu pour son chocolat, ses fromages et ses montres.
  text: État fédéral de vingt-six cantons, sans accès à la mer, partagé entre le Jura, le Plateau et les Alpes. Neutre et extérieur à l'Union européenne, il abrite de nombreuses organisations internationales.
  capitals: [Berne (ville fédérale)]
  languages: [allemand, français, italien, romanche]
  highestPoint: [pointe Dufour, 4634]
  demonyms: [Suisse, Suissesse, Helvète]
  flag: Une croix blanche aux bras courts, au centre d'un fond rouge.
  flagHistory: Les soldats confédérés portaient déjà une croix blanche à la bataille de Laupen, en 1339. Son dessin est fixé en 1889 ; le drapeau officiel est carré.
  otherNames: [Confédération suisse, Confédération helvétique]
  formerNames: [République helvétique (1798-1803)]
- name: le Portugal
  code: PT
  level: 1
  child: Pays voisin de l'Espagne, au bord de l'océan, d'où sont partis de grands navigateurs.
  text: Pays de l'ouest de la péninsule Ibérique, bordé par l'océan Atlantique, où il possède les Açores et Madère. Ses marins ouvrirent au XVe siècle la route maritime des Indes.
  capitals: [Lisbonne]
  languages: [portugais]
  highestPoint: [mont Pico, 2351]
  demonyms: [Portugais, Portugaise]
  wrongDemonyms: [Portugalien, Portugain, Portugol]
  flag: Deux parties verticales, verte et rouge, avec un écu posé sur une sphère dorée.
  flagHistory: La jeune République choisit le vert et le rouge en 1911. L'écu repose sur une sphère armillaire, instrument des navigateurs.
  formerNames: [Lusitanie (province romaine)]
  dispute: Le Portugal ne reconnaît pas la souveraineté de l'Espagne sur Olivence, qu'elle administre depuis 1801.
- name: la Grèce
  code: GR
  level: 1
  child: Pays aux nombreuses îles et aux temples très anciens, où sont nés les Jeux olympiques.
  text: Pays montagneux de l'extrémité des Balkans, prolongé par des milliers d'îles dans les mers Égée et Ionienne. Ses cités antiques ont vu naître la démocratie, le théâtre et la philosophie occidentale.
  capitals: [Athènes]
  languages: [grec]
  highestPoint: [mont Olympe, 2917]
  demonyms: [Grec, Grecque]
  wrongDemonyms: [Gréçais, Gréçois, Grécain]
  independence: 1830
  flag: Neuf bandes horizontales bleues et blanches, avec une croix blanche dans un carré bleu.
  flagHistory: Créé en 1822, pendant la guerre d'indépendance, il est l'unique drapeau national depuis 1978. La croix renvoie à la religion orthodoxe.
  otherNames: [République hellénique]
  dispute: La Grèce et la Turquie s'opposent sur les limites maritimes et aériennes en mer Égée, et revendiquent toutes deux les îlots inhabités d'Imia, ou Kardak.
- name: les Pays-Bas
  code: NL
  level: 2
  child: Pays tout plat, avec des canaux, des moulins, des champs de tulipes et beaucoup de vélos.
  text: Royaume installé sur le delta du Rhin et de la Meuse. Un quart de son sol, protégé par des digues, se trouve sous le niveau de la mer ; Rotterdam y est le premier port d'Europe.
  capitals: [Amsterdam, La Haye (siège du gouvernement)]
  languages: [néerlandais]
  highestPoint: Vaalserberg, 322 m, en Europe ; mont Scenery, environ 870 m, à Saba
  demonyms: [Néerlandais, Néerlandaise]
  wrongDemonyms: [Pays-Basien, Néerlandien, Baslandais]
  flag: Trois bandes horizontales, rouge, blanche et bleu foncé.
  flagHistory: Il dérive des couleurs de Guillaume d'Orange, chef de la révolte contre l'Espagne. L'orange cède la place au rouge au XVIIe siècle ; un décret le confirme en 1937.
  formerNames: [Provinces-Unies (jusqu'en 1795), République batave (1795-1806)]
  otherNames: [Hollande]
- name: le Luxembourg
  code: LU
  level: 2
  child: Tout petit pays voisin de la France, dont le chef est un grand-duc.
  text: Grand-duché enclavé entre la Belgique, l'Allemagne et la France. Membre fondateur de l'Union européenne, cette place financière attire chaque jour de très nombreux travailleurs frontaliers.
  capitals: [Luxembourg]
  capitalQuestion: Quelle est la capitale du grand-duché situé entre la Belgique, l'Allemagne et la France ?
  languages: [luxembourgeois, français, allemand]
  highestPoint: [Kneiff, 560]
  demonyms: [Luxembourgeois, Luxembourgeoise]
  wrongDemonyms: [Luxembourgien, Luxembourgais, Luxembourguignon]
  flag: Trois bandes horizontales, rouge, blanche et bleu ciel.
  flagHistory: Ses couleurs viennent des armoiries des anciens comtes. Utilisé depuis le XIXe siècle, il n'est fixé par la loi qu'en 1972.
- name: l'Irlande
  code: IE
  level: 2
  child: Pays très vert, sur une île où il pleut souvent. Le trèfle est son symbole.
  text: République qui occupe les cinq sixièmes d'une île située à l'ouest de la Grande-Bretagne. Longtemps terre d'émigration, elle accueille aujourd'hui de grandes entreprises du numérique et de la pharmacie.
  capitals: [Dublin]
  languages: [irlandais, anglais]
  highestPoint: [Carrauntoohil, 1039]
  demonyms: [Irlandais, Irlandaise]
  wrongDemonyms: [Irlandien, Irlandain, Irlandol]
  independence: 1922
  flag: Trois bandes verticales, verte du côté du mât, puis blanche et orange.
  flagHistory: Apparu en 1848, il est hissé lors de l'insurrection de 1916. Le blanc exprime la paix souhaitée entre catholiques, en vert, et protestants, en orange.
  formerNames: [État libre d'Irlande (1922-1937)]
  otherNames: [Éire]
- name: l'Autriche
  code: AT
  level: 2
  child: Pays de montagnes où l'on skie beaucoup, et où est né le musicien Mozart.
  text: République fédérale alpine sans littoral, traversée au nord par le Danube. Elle fut jusqu'en 1918 le cœur de l'empire des Habsbourg ; elle est neutre depuis 1955.
  capitals: [Vienne]
  languages: [allemand]
  highestPoint: [Grossglockner, 3798]
  demonyms: [Autrichien, Autrichienne]
  wrongDemonyms: [Autrichais, Autrichois, Autrichain]
  flag: Trois bandes horizontales égales, rouge, blanche et rouge.
  flagHistory: Ces couleurs figurent dès 1230 sur un sceau des ducs de Babenberg. La république les adopte en 1918 et les retrouve en 1945.
- name: la Pologne
  code: PL
  level: 2
  child: Grand pays de plaines, à l'est de l'Allemagne, où des bisons vivent encore en forêt.
  text: Pays de plaines drainées par la Vistule et l'Oder, entre la Baltique et les Carpates. Partagé entre ses voisins de 1795 à 1918, déplacé vers l'ouest en 1945, il a rejoint l'Union européenne en 2004.
  capitals: [Varsovie]
  languages: [polonais]
  highestPoint: [Rysy, 2499]
  demonyms: [Polonais, Polonaise]
  wrongDemonyms: [Polognien, Polognol, Polonain]
  flag: Deux bandes horizontales, blanche en haut et rouge en bas.
  flagHistory: Ses couleurs sont celles des armoiries, un aigle blanc sur fond rouge. Il est adopté en 1919, après le retour à l'indépendance.
- name: la Suède
  code: SE
  level: 2
  child: Pays du nord de l'Europe, couvert de forêts et de lacs, où vivent des élans.
  text: Royaume de l'est de la péninsule scandinave, tourné vers la Baltique. La forêt couvre les deux tiers de son territoire, et la population se concentre dans le sud.
  capitals: [Stockholm]
  languages: [suédois]
  highestPoint: [Kebnekaise, 2097]
  demonyms: [Suédois, Suédoise]
  wrongDemonyms: [Suédais, Suédien, Suédain]
  flag: Une croix jaune décalée vers le mât, sur fond bleu.
  flagHistory: Attesté au XVIe siècle, il associe la croix nordique aux couleurs des armoiries royales. Sa forme actuelle date de 1906.
- name: la Norvège
  code: "NO"
  level: 2
  child: Pays du Nord où la mer entre loin entre les montagnes, en formant des fjords.
  text: Royaume montagneux de l'ouest de la Scandinavie, dont la côte découpée de fjords dépasse le cercle polaire. Riche de son pétrole, de son gaz et de sa pêche, il n'appartient pas à l'Union européenne.
  capitals: [Oslo]
  languages: [norvégien, same]
  highestPoint: [Galdhøpiggen, 2469]
  demonyms: [Norvégien, Norvégienne]
  wrongDemonyms: [Norvégeais, Norvégeois, Norvégain]
  independence: 1905
  flag: Une croix bleue bordée de blanc, décalée vers le mât, sur fond rouge.
  flagHistory: Dessiné en 1821, il ajoute une croix bleue au drapeau danois. Ses trois couleurs évoquaient celles des nations jugées libres à l'époque.
- name: le Danemark
  code: DK
  level: 2
  child: Petit pays du Nord, presque entouré par la mer, où l'on a inventé les briques Lego.
  text: Royaume au relief très bas, formé de la péninsule du Jutland et de centaines d'îles qui commandent l'entrée de la Baltique. Le Groenland et les Féroé en sont des territoires autonomes.
  capitals: [Copenhague]
  languages: [danois]
  highestPoint: [Møllehøj, 171]
  demonyms: [Danois, Danoise]
  wrongDemonyms: [Danemarkais, Danemarkien, Danais]
  flag: Une croix blanche décalée vers le mât, qui traverse tout le fond rouge.
  flagHistory: Selon la légende, le Dannebrog serait tombé du ciel pendant une bataille en Estonie, en 1219. Il passe pour le plus ancien drapeau national encore en usage.
- name: la Finlande
  code: FI
  level: 2
  child: Pays du Nord aux milliers de lacs, où l'on élève des rennes dans la neige.
  text: République nordique de forêts et de lacs d'origine glaciaire, qui s'étend de la Baltique à la Laponie. Longtemps suédoise, puis rattachée à l'Empire russe, elle est indépendante depuis 1917.
  capitals: [Helsinki]
  languages: [finnois, suédois]
  highestPoint: [Halti, 1324]
  demonyms: [Finlandais, Finlandaise]
  wrongDemonyms: [Finlandien, Finlandain, Finlandol]
  independence: 1917
  flag: Une croix bleue décalée vers le mât, sur fond blanc.
  flagHistory: Adopté en 1918, peu après l'indépendance. On y voit le bleu des lacs et le blanc de la neige.
- name: l'Islande
  code: IS
  level: 2
  child: Île froide pleine de volcans et de glaciers, où de l'eau chaude jaillit du sol.
  text: État insulaire de l'Atlantique Nord, posé sur la dorsale qui sépare les plaques américaine et eurasienne. Son volcanisme lui fournit une abondante énergie géothermique.
  capitals: [Reykjavik]
  languages: [islandais]
  highestPoint: [Hvannadalshnúkur, 2110]
  demonyms: [Islandais, Islandaise]
  wrongDemonyms: [Islandien, Islandain, Islandique]
  flag: Une croix rouge bordée de blanc, décalée vers le mât, sur fond bleu.
  flagHistory: Autorisé par le roi du Danemark en 1915, il devient celui de la république en 1944. Le rouge y évoque le feu des volcans, le blanc la glace.
- name: la Russie
  code: RU
  level: 1
  region: Europe de l'Est et Asie du Nord
  child: Le plus grand pays du monde, où les hivers sont longs et très froids.
  text: Fédération étendue sur onze fuseaux horaires, de la Baltique au Pacifique. L'Oural sépare sa partie européenne, la plus peuplée, de la Sibérie, riche en gaz, en pétrole et en minerais.
  capitals: [Moscou]
  languages: [russe]
  highestPoint: [Elbrouz, 5642]
  demonyms: [Russe]
  wrongDemonyms: [Russais, Russois, Russain]
  flag: Trois bandes horizontales, blanche, bleue et rouge.
  flagHistory: Pavillon des navires russes à la fin du XVIIe siècle, il est remplacé par le drapeau rouge après la révolution de 1917, puis rétabli en 1991.
  formerNames: [Moscovie, Empire russe (1721-1917), URSS (dont elle fit partie de 1922 à 1991)]
  otherNames: [Fédération de Russie]
  dispute: La Russie occupe la Crimée depuis 2014 et une partie de quatre autres régions ukrainiennes, dont elle a proclamé l'annexion en 2022. L'Ukraine les revendique, et l'Assemblée générale de l'ONU a déclaré ces annexions sans validité. Le Japon revendique les Kouriles du Sud, administrées par la Russie.
- name: l'Ukraine
  code: UA
  level: 2
  child: Grand pays de l'est de l'Europe, couvert de champs de blé et de tournesols.
  text: Vaste pays de plaines aux terres noires très fertiles, traversé par le Dniepr et bordé par la mer Noire. Indépendant depuis 1991, il a été envahi à grande échelle par la Russie en 2022.
  capitals: [Kiev (Kyiv)]
  languages: [ukrainien]
  highestPoint: [Hoverla, 2061]
  demonyms: [Ukrainien, Ukrainienne]
  wrongDemonyms: [Ukrainais, Ukrainois, Ukrainol]
  independence: 1991
  flag: Deux bandes horizontales, bleue en haut et jaune en bas.
  flagHistory: Arboré en 1848, puis par la république de 1918, il est interdit à l'époque soviétique et rétabli en 1992. On y voit le ciel au-dessus des blés.
  dispute: La Russie occupe la Crimée depuis 2014 ainsi qu'une partie des régions de Donetsk, Louhansk, Zaporijjia et Kherson, qu'elle dit avoir annexées. L'Ukraine les revendique ; l'Assemblée générale de l'ONU les reconnaît comme ukrainiennes.
- name: la Roumanie
  code: RO
  level: 2
  child: Pays d'Europe aux châteaux perchés et aux grandes forêts, où vivent beaucoup d'ours.
  text: Pays de langue latine organisé autour de l'arc des Carpates, qui enserre la Transylvanie. Le Danube y achève sa course par un vaste delta sur la mer Noire.
  capitals: [Bucarest]
  languages: [roumain]
  highestPoint: [Moldoveanu, 2544]
  demonyms: [Roumain, Roumaine]
  wrongDemonyms: [Roumanien, Roumanais, Roumanois]
  independence: 1877
  flag: Trois bandes verticales, bleu cobalt, jaune et rouge.
  flagHistory: Ses couleurs sont celles des révolutionnaires de 1848. En 1989, les manifestants en découpent l'emblème communiste, qui disparaît ensuite.
  formerNames: [Principautés unies de Moldavie et de Valachie]
- name: la Hongrie
  code: HU
  level: 3
  child: Pays traversé par le Danube, où l'on se baigne dans des sources d'eau chaude.
  text: Pays sans littoral qui occupe le centre de la plaine de Pannonie. Sa langue, le magyar, est apparentée au finnois plutôt qu'à celles de ses voisins.
  capitals: [Budapest]
  languages: [hongrois]
  highestPoint: [Kékes, 1014]
  demonyms: [Hongrois, Hongroise]
  wrongDemonyms: [Hongrien, Hongrais, Hongrain]
  flag: Trois bandes horizontales, rouge, blanche et verte.
  flagHistory: Il s'impose pendant la révolution de 1848 contre les Habsbourg. Les insurgés de 1956 en arrachent l'emblème communiste ; il est nu depuis 1957.
- name: la Tchéquie
  code: CZ
  level: 3
  child: Pays du centre de l'Europe, plein de châteaux, connu pour ses marionnettes et son cristal.
  text: Pays industriel sans littoral, formé de la Bohême, de la Moravie et d'une partie de la Silésie. Il est né en 1993 de la séparation pacifique de la Tchécoslovaquie.
  capitals: [Prague]
  languages: [tchèque]
  highestPoint: [Sněžka, 1603]
  demonyms: [Tchèque]
  wrongDemonyms: [Tchéquien, Tchéquois, Tchéquais]
  flag: Deux bandes horizontales, blanche et rouge, avec un triangle bleu du côté du mât.
  flagHistory: La Tchécoslovaquie ajoute en 1920 un triangle bleu aux couleurs de la Bohême. La Tchéquie conserve ce drapeau en 1993.
  formerNames: [Tchécoslovaquie (avec la Slovaquie jusqu'en 1992)]
  otherNames: [République tchèque]
- name: la Slovaquie
  code: SK
  level: 3
  child: Petit pays de montagnes, au centre de l'Europe, avec beaucoup de grottes et de châteaux.
  text: Pays enclavé qui descend des Tatras, la partie la plus haute des Carpates, jusqu'au Danube. Séparé de la Tchéquie en 1993, il est devenu un grand producteur d'automobiles.
  capitals: [Bratislava]
  languages: [slovaque]
  highestPoint: [pic de Gerlach, 2655]
  demonyms: [Slovaque]
  wrongDemonyms: [Slovaquien, Slovaquais, Slovaquois]
  independence: 1993
  flag: Trois bandes horizontales, blanche, bleue et rouge, avec un écu portant une double croix.
  flagHistory: Les couleurs slaves remontent à 1848. L'écu est ajouté en 1992 pour éviter la confusion avec le drapeau russe.
  formerNames: [Tchécoslovaquie (avec la Tchéquie jusqu'en 1992)]
- name: la Slovénie
  code: SI
  level: 3
  child: Petit pays très boisé, voisin de l'Italie, où l'on visite d'immenses grottes.
  text: Ancienne république yougoslave située entre les Alpes et l'Adriatique. Son plateau calcaire du Karst a donné son nom à un type de relief creusé de gouffres et de cavernes.
  capitals: [Ljubljana]
  languages: [slovène]
  highestPoint: [Triglav, 2864]
  demonyms: [Slovène]
  wrongDemonyms: [Slovénais, Slovénois, Slovénain]
  independence: 1991
  flag: Trois bandes horizontales, blanche, bleue et rouge, avec un petit écu montrant une montagne à trois pointes.
  flagHistory: Le tricolore date de 1848. En 1991, l'étoile rouge yougoslave laisse la place à un écu représentant le Triglav.
  dispute: La Slovénie et la Croatie se disputent la baie de Piran. Un arbitrage de 2017 en attribue la plus grande partie à la Slovénie ; la Croatie le rejette.
- name: la Croatie
  code: HR
  level: 3
  child: Pays en forme de croissant, bordé de plus de mille îles et îlots.
  text: Pays qui s'étire de la plaine du Danube à la côte dalmate, très touristique, sur l'Adriatique. Issu de l'éclatement de la Yougoslavie, il est entré dans l'Union européenne en 2013.
  capitals: [Zagreb]
  languages: [croate]
  highestPoint: [Dinara, 1831]
  demonyms: [Croate]
  wrongDemonyms: [Croatien, Croatais, Croatois]
  independence: 1991
  flag: Trois bandes horizontales, rouge, blanche et bleue, avec un écu en damier rouge et blanc.
  flagHistory: Le tricolore apparaît en 1848. Depuis 1990, il porte le damier traditionnel, couronné de cinq écus de régions historiques.
  dispute: La Croatie s'oppose à la Serbie sur le tracé de la frontière le long du Danube. Elle rejette l'arbitrage de 2017 qui attribue à la Slovénie l'essentiel de la baie de Piran.
- name: la Serbie
  code: RS
  level: 3
  child: Pays d'Europe sans mer, traversé par le Danube, où poussent beaucoup de prunes et de framboises.
  text: Pays enclavé des Balkans, plat et agricole au nord, montagneux au sud. Il fut le centre politique de la Yougoslavie, dont Belgrade était la capitale.
  capitals: [Belgrade]
  languages: [serbe]
  highestPoint: [Midžor (hors Kosovo), 2169]
  demonyms: [Serbe]
  wrongDemonyms: [Serbais, Serbois, Serbain]
  flag: Trois bandes horizontales, rouge, bleue et blanche, avec un aigle blanc à deux têtes sous une couronne.
  flagHistory: Ses couleurs sont en usage depuis 1835. Les armoiries, redessinées en 2010, sont celles du royaume de 1882.
  formerNames: [Yougoslavie (dont elle fit partie jusqu'en 2003), Serbie-et-Monténégro (2003-2006)]
  dispute: La Serbie considère comme sa province le Kosovo, qui s'administre lui-même et a proclamé son indépendance en 2008. L'ONU reste neutre sur ce statut. Le tracé de la frontière le long du Danube oppose la Serbie à la Croatie.
- name: la Bosnie-Herzégovine
  code: BA
  level: 4
  child: Pays de montagnes et de rivières vertes, célèbre pour le vieux pont de Mostar.
  text: État montagneux des Balkans, peuplé de Bosniaques, de Serbes et de Croates. Les accords de Dayton, qui ont mis fin à la guerre de 1992-1995, l'organisent en deux entités.
  capitals: [Sarajevo]
  languages: [bosnien, serbe, croate]
  highestPoint: [Maglić, 2386]
  demonyms: [Bosnien, Bosnienne]
  independence: 1992
  flag: Un triangle jaune longé d'une rangée d'étoiles blanches, sur fond bleu.
  flagHistory: Faute d'accord au Parlement, il est imposé en 1998 par le haut représentant international. Le triangle évoque la forme du pays et ses trois peuples.
  otherNames: [Bosnie]
- name: le Monténégro
  code: ME
  level: 4
  child: Petit pays au bord de la mer, dont le nom veut dire « montagne noire ».
  text: Petit État balkanique dont les montagnes plongent dans l'Adriatique, notamment aux bouches de Kotor. Il s'est séparé de la Serbie par référendum en 2006.
  capitals: [Podgorica, Cetinje (capitale historique)]
  languages: [monténégrin]
  highestPoint: [Zla Kolata, 2534]
  demonyms: [Monténégrin, Monténégrine]
  wrongDemonyms: [Monténégrois, Monténégrais, Monténégrien]
  flag: Un aigle doré à deux têtes, sur fond rouge bordé d'or.
  flagHistory: Adopté en 2004, deux ans avant l'indépendance, il s'inspire des étendards de l'ancienne dynastie régnante.
  formerNames: [Serbie-et-Monténégro (2003-2006)]
- name: le Kosovo
  code: XK
  level: 4
  child: Petit territoire d'Europe sans mer, fait de deux plaines entourées de montagnes.
  text: État partiellement reconnu des Balkans, peuplé en grande majorité d'Albanais. Placé sous administration de l'ONU après la guerre de 1998-1999, il a proclamé son indépendance en 2008.
  capitals: [Pristina]
  languages: [albanais, serbe]
  highestPoint: environ 2 660 m (Rudoka et Gjeravica)
  demonyms: [Kosovar, Kosovare]
  wrongDemonyms: [Kosovais, Kosovois, Kosovite]
  flag: La carte dorée d'un territoire sous six étoiles blanches, sur fond bleu.
  flagHistory: Choisi après un concours, il est adopté en 2008. Les six étoiles représentent les principales communautés.
  dispute: Le Kosovo s'administre lui-même ; la Serbie le revendique comme sa province. Reconnu par une centaine d'États, dont la France, il n'est pas membre de l'ONU, qui reste neutre sur son statut dans le cadre de la résolution 1244.
- name: la Macédoine du Nord
  code: MK
  level: 4
  child: Petit pays de montagnes, voisin de la Grèce, avec un très vieux lac aux eaux claires.
  text: Pays enclavé des Balkans, traversé par le Vardar et riverain du lac d'Ohrid. Il a changé de nom en 2019 pour clore un long différend avec la Grèce.
  capitals: [Skopje]
  languages: [macédonien, albanais]
  highestPoint: [mont Korab, 2764]
  demonyms: [Macédonien, Macédonienne]
  independence: 1991
  flag: Un soleil jaune dont les huit rayons s'élargissent jusqu'aux bords, sur fond rouge.
  flagHistory: Il remplace en 1995 un premier drapeau au soleil de Vergina, symbole antique que la Grèce revendiquait.
  formerNames: [République de Macédoine (1991-2019), ARYM (nom provisoire à l'ONU)]
- name: l'Albanie
  code: AL
  level: 3
  child: Pays de montagnes et de plages, en face de l'Italie, surnommé le pays des aigles.
  text: Pays montagneux des Balkans, ouvert sur les mers Adriatique et Ionienne. Longtemps ottoman, il a vécu très isolé sous une dictature communiste jusqu'en 1991.
  capitals: [Tirana]
  languages: [albanais]
  highestPoint: [mont Korab, 2764]
  demonyms: [Albanais, Albanaise]
  independence: 1912
  flag: Un aigle noir à deux têtes, sur fond rouge.
  flagHistory: Il reprend l'emblème de Skanderbeg, qui résista aux Ottomans au XVe siècle. Il est hissé à l'indépendance, en 1912.
- name: la Bulgarie
  code: BG
  level: 3
  child: Pays au bord de la mer Noire, où l'on cultive des roses pour faire du parfum.
  text: Pays situé entre le Danube et la mer Noire, traversé par la chaîne du Grand Balkan. Il écrit en alphabet cyrillique, appartient à l'Union européenne depuis 2007 et utilise l'euro depuis 2026.
  capitals: [Sofia]
  languages: [bulgare]
  highestPoint: [Moussala, 2925]
  demonyms: [Bulgare]
  wrongDemonyms: [Bulgarais, Bulgarois, Bulgarain]
  flag: Trois bandes horizontales, blanche, verte et rouge.
  flagHistory: Adopté en 1879, à la fin de la domination ottomane. L'emblème ajouté par le régime communiste est retiré en 1990.
- name: la Moldavie
  code: MD
  level: 4
  child: Petit pays de collines couvertes de vignes et de vergers, à côté de la Roumanie.
  text: Ancienne république soviétique, agricole et viticole, située pour l'essentiel entre le Prout et le Dniestr. Elle est candidate à l'Union européenne depuis 2022.
  capitals: [Chisinau]
  languages: [roumain]
  highestPoint: [colline de Bălănești, 430]
  demonyms: [Moldave]
  wrongDemonyms: [Moldavais, Moldavois, Moldavain]
  independence: 1991
  flag: Trois bandes verticales, bleue, jaune et rouge, avec un aigle portant un écu à tête d'aurochs.
  flagHistory: Adopté en 1990, il reprend les couleurs roumaines. La tête d'aurochs était l'emblème de la principauté médiévale.
  formerNames: [Bessarabie (pour l'essentiel du territoire)]
  otherNames: [Moldova]
  dispute: La Transnistrie, où stationnent des troupes russes, est administrée par des autorités séparatistes depuis la guerre de 1992. La Moldavie la revendique, et l'ONU la considère comme moldave.
- name: la Biélorussie
  code: BY
  level: 4
  child: Pays plat de l'est de l'Europe, couvert de forêts, de lacs et de marais.
  text: Pays de plaines sans accès à la mer, entre la Pologne et la Russie. Indépendant depuis la fin de l'URSS, il reste étroitement lié à Moscou.
  capitals: [Minsk]
  languages: [biélorusse, russe]
  highestPoint: [mont Dzerjinski, 346]
  demonyms: [Biélorusse]
  independence: 1991
  flag: Une large bande rouge sur une bande verte, avec une broderie rouge et blanche du côté du mât.
  flagHistory: Inspiré du drapeau de l'époque soviétique, il remplace en 1995 le drapeau blanc, rouge et blanc, devenu depuis celui de l'opposition.
  otherNames: [Bélarus]
- name: la Lituanie
  code: LT
  level: 3
  child: Pays du nord de l'Europe, où l'on ramasse de l'ambre doré sur les plages.
  text: Le plus méridional et le plus peuplé des trois États baltes. Puissant grand-duché au Moyen Âge, il fut en 1990 la première république soviétique à proclamer son indépendance.
  capitals: [Vilnius]
  languages: [lituanien]
  highestPoint: [Aukštojas, 294]
  demonyms: [Lituanien, Lituanienne]
  wrongDemonyms: [Lituanais, Lituanois, Lituain]
  flag: Trois bandes horizontales, jaune, verte et rouge.
  flagHistory: Créé en 1918, il est interdit après l'annexion soviétique de 1940, puis hissé de nouveau en 1988.
- name: la Lettonie
  code: LV
  level: 3
  child: Petit pays de forêts et de longues plages, au bord de la mer Baltique.
  text: État balte situé entre l'Estonie et la Lituanie, autour du golfe de Riga. Annexé par l'URSS en 1940, redevenu indépendant en 1991, il compte une importante minorité russophone.
  capitals: [Riga]
  languages: [letton]
  highestPoint: [Gaiziņkalns, 312]
  demonyms: [Letton, Lettone]
  wrongDemonyms: [Lettonais, Lettonois, Lettonain]
  flag: Une fine bande horizontale blanche, sur fond rouge sombre.
  flagHistory: Une chronique du XIIIe siècle décrit déjà cette bannière. Officielle en 1921, elle est rétablie en 1990.
- name: l'Estonie
  code: EE
  level: 3
  child: Petit pays du Nord, en face de la Finlande, avec beaucoup d'îles et de forêts.
  text: Le plus septentrional des États baltes, proche de la Finlande par sa langue. Sorti de l'URSS en 1991, il est un pionnier de l'administration numérique.
  capitals: [Tallinn]
  languages: [estonien]
  highestPoint: [Suur Munamägi, 318]
  demonyms: [Estonien, Estonienne]
  wrongDemonyms: [Estonais, Estonois, Estonain]
  flag: Trois bandes horizontales, bleue, noire et blanche.
  flagHistory: Drapeau d'une société d'étudiants en 1884, il devient national en 1918. Interdit sous le régime soviétique, il reparaît à la fin des années 1980.
- name: Chypre
  code: CY
  level: 3
  region: Méditerranée orientale
  child: Île très ensoleillée de la Méditerranée, où la légende fait naître la déesse Aphrodite.
  text: État insulaire situé au sud de la Turquie, membre de l'Union européenne depuis 2004. L'île est coupée en deux depuis 1974, entre un sud de langue grecque et un nord de langue turque.
  capitals: [Nicosie]
  languages: [grec, turc]
  highestPoint: [mont Olympe (Troodos), 1951]
  neighbours: [GB-AKD]
  demonyms: [Chypriote]
  wrongDemonyms: [Chyprais, Chyprain, Chyprol]
  independence: 1960
  flag: La carte cuivrée d'une île au-dessus de deux rameaux d'olivier, sur fond blanc.
  flagHistory: Adopté en 1960, il évite le bleu grec comme le rouge turc. Les rameaux symbolisent la paix entre les deux communautés.
  dispute: Le nord de l'île, occupé par l'armée turque depuis 1974, est administré par une république que seule la Turquie reconnaît. Chypre le revendique. L'ONU juge cette sécession nulle et surveille une zone tampon.
- name: Malte
  code: MT
  level: 3
  child: Tout petit pays fait d'îles, au milieu de la Méditerranée, où vivaient des chevaliers.
  text: Archipel très densément peuplé, entre la Sicile et l'Afrique du Nord. Fief d'un ordre de chevaliers puis colonie britannique, il est le plus petit État de l'Union européenne.
  capitals: [La Valette]
  languages: [maltais, anglais]
  highestPoint: [Ta' Dmejrek, 253]
  demonyms: [Maltais, Maltaise]
  wrongDemonyms: [Maltien, Maltain, Maltiote]
  independence: 1964
  flag: Deux bandes verticales, blanche et rouge, avec une petite croix grise dans un angle.
  flagHistory: Adopté en 1964, il porte la croix de George, décernée en 1942 à toute la population pour son courage sous les bombardements.
- name: Monaco
  code: MC
  level: 2
  child: Minuscule pays bâti sur un rocher au bord de la Méditerranée, dirigé par un prince.
  text: Principauté de la Côte d'Azur, gouvernée par la famille Grimaldi. Deuxième plus petit État du monde, entièrement urbanisé, il s'agrandit en gagnant du terrain sur la mer.
  capitals: [Monaco]
  capitalQuestion: Quelle est la capitale de la principauté de la Côte d'Azur ?
  languages: [français]
  highestPoint: [chemin des Révoires, 162]
  demonyms: [Monégasque]
  wrongDemonyms: [Monacais, Monacain, Monacolien]
  flag: Deux bandes horizontales, rouge en haut et blanche en bas.
  flagHistory: Fixé en 1881, il porte les couleurs des armoiries des Grimaldi.
- name: l'Andorre
  code: AD
  level: 3
  child: Tout petit pays perché dans les Pyrénées, entre la France et l'Espagne.
  text: Principauté pyrénéenne qui vit du commerce et des sports d'hiver. Elle a deux chefs d'État, ses coprinces, qui sont l'évêque d'Urgell et le président de la République française.
  capitals: [Andorre-la-Vieille]
  capitalQuestion: Quelle est la capitale de la principauté située dans les Pyrénées ?
  languages: [catalan]
  highestPoint: [Coma Pedrosa, 2943]
  demonyms: [Andorran, Andorrane]
  wrongDemonyms: [Andorrais, Andorrois, Andorrasque]
  flag: Trois bandes verticales, bleue, jaune et rouge, avec un écu où figurent deux vaches.
  flagHistory: Daté de 1866 par la tradition, il mêle les couleurs de la France et de l'Espagne. L'écu réunit les armes d'Urgell, de Foix, de la Catalogne et du Béarn.
- name: le Liechtenstein
  code: LI
  level: 4
  child: Minuscule pays de montagnes, à côté de la Suisse, dont le prince habite un château.
  text: Principauté alpine de la rive droite du Rhin, entre la Suisse et l'Autriche. Unie à la première par la monnaie et les douanes, elle vit de l'industrie et de la finance.
  capitals: [Vaduz]
  languages: [allemand]
  highestPoint: [Grauspitz, 2599]
  demonyms: [Liechtensteinois, Liechtensteinoise]
  wrongDemonyms: [Liechtensteinais, Liechtensteinain, Liechtensteinite]
  flag: Deux bandes horizontales, bleue et rouge, avec une couronne dorée.
  flagHistory: La couronne est ajoutée en 1937, après que les Jeux olympiques de 1936 eurent révélé que ce drapeau était identique à celui d'Haïti.
- name: Saint-Marin
  code: SM
  level: 4
  child: Minuscule pays perché sur une montagne à trois tours, au milieu de l'Italie.
  text: Micro-État enclavé en Italie, près de l'Adriatique. Fondé en 301 selon la tradition, il passe pour la plus ancienne république encore existante.
  capitals: [Saint-Marin]
  capitalQuestion: Quelle est la capitale de la petite république bâtie sur le mont Titano ?
  languages: [italien]
  highestPoint: [mont Titano, 739]
  demonyms: [Saint-Marinais, Saint-Marinaise]
  flag: Deux bandes horizontales, blanche et bleu ciel, avec des armoiries à trois tours.
  flagHistory: Adopté en 1862. Ses armoiries montrent les trois tours du mont Titano et la devise « Libertas ».
- name: le Vatican
  code: VA
  level: 3
  child: Le plus petit pays du monde, au milieu de Rome. C'est là que vit le pape.
  text: État enclavé dans Rome, créé en 1929 par les accords du Latran. Il est le support territorial du Saint-Siège, qui gouverne l'Église catholique et siège à l'ONU comme observateur.
  capitals: [Cité du Vatican]
  capitalQuestion: Quelle est la capitale du plus petit État du monde ?
  languages: [italien, latin]
  highestPoint: [colline Vaticane, 78]
  flag: Deux bandes verticales, jaune et blanche, avec deux clés croisées sous une tiare.
  flagHistory: Adopté en 1929, il reprend les couleurs pontificales choisies en 1808. Les clés sont celles de saint Pierre.
  otherNames: [Saint-Siège]
