- name: l'Angleterre
  code: GB-ENG
  level: 2
  location: [-1.4, 52.6]
  area: 130300
  child: La plus grande partie du Royaume-Uni, là où se trouve Londres et où est né le football.
  text: Principale nation du Royaume-Uni, dont elle rassemble plus de quatre habitants sur cinq. Elle occupe le centre et le sud de la Grande-Bretagne et n'a pas de parlement propre.
  capitals: [Londres]
  languages: [anglais]
  highestPoint: [Scafell Pike, 978]
  neighbours: [GB-SCT, GB-WLS]
  demonyms: [Anglais, Anglaise]
  wrongDemonyms: [Angleterrien, Angleterrois, Anglien]
  flag: Une croix rouge sur fond blanc.
  flagHistory: La croix de saint Georges sert d'emblème aux soldats anglais depuis le XIIIe siècle. Elle forme le centre de l'Union Jack.
- name: l'Écosse
  code: GB-SCT
  level: 2
  location: [-4.2, 56.8]
  area: 78800
  child: Le nord du Royaume-Uni, pays des cornemuses, des kilts et du loch Ness.
  text: Nation du Royaume-Uni qui couvre le nord de la Grande-Bretagne et des centaines d'îles. Unie à l'Angleterre en 1707, elle a gardé son droit et retrouvé un parlement en 1999.
  capitals: [Édimbourg]
  languages: [anglais, scots, gaélique écossais]
  highestPoint: [Ben Nevis, 1345]
  neighbours: [GB-ENG]
  demonyms: [Écossais, Écossaise]
  wrongDemonyms: [Écossien, Écossain, Écossol]
  flag: Une croix blanche en diagonale, sur fond bleu.
  flagHistory: Il figure depuis le Moyen Âge la croix en X de saint André, patron du pays.
  formerNames: [Calédonie (Antiquité)]
- name: le Pays de Galles
  code: GB-WLS
  level: 3
  location: [-3.7, 52.3]
  area: 20780
  child: Partie du Royaume-Uni pleine de collines, de moutons et de châteaux. Son symbole est un dragon.
  text: Nation du Royaume-Uni formant une péninsule montagneuse à l'ouest de l'Angleterre. Ancienne région de mines de charbon, elle a gardé une langue celtique bien vivante.
  capitals: [Cardiff]
  languages: [gallois, anglais]
  highestPoint: [Snowdon, 1085]
  neighbours: [GB-ENG]
  demonyms: [Gallois, Galloise]
  wrongDemonyms: [Gallais, Gallien, Gallican]
  flag: Un dragon rouge sur deux bandes horizontales, blanche et verte.
  flagHistory: Reconnu officiellement en 1959, il pose le dragon des légendes galloises sur les couleurs des Tudors.
- name: l'Irlande du Nord
  code: GB-NIR
  level: 3
  location: [-6.7, 54.6, 60]
  area: 14130
  child: Partie du Royaume-Uni où des milliers de colonnes de pierre forment la Chaussée des Géants.
  text: Nation du Royaume-Uni née du partage de l'île d'Irlande en 1921. L'accord de 1998 y a mis fin à trente ans de violences entre unionistes et nationalistes.
  capitals: [Belfast]
  languages: [anglais, irlandais]
  highestPoint: [Slieve Donard, 850]
  related: [IE]
  demonyms: [Nord-Irlandais, Nord-Irlandaise]
  flagHistory: Elle n'a plus de drapeau officiel propre depuis la suppression de son gouvernement, en 1973. L'ancienne bannière d'Ulster sert encore dans certains sports.
- name: la Catalogne
  code: ES-CT
  level: 3
  location: [1.6, 41.8]
  area: 32100
  child: Région d'Espagne entre les Pyrénées et la mer, où l'on construit des tours humaines.
  text: Communauté autonome du nord-est de l'Espagne, industrielle et touristique. Un fort courant indépendantiste y a organisé en 2017 un référendum que la justice espagnole a déclaré illégal.
  capitals: [Barcelone]
  languages: [catalan, espagnol, occitan]
  highestPoint: [pique d'Estats, 3143]
  related: [FR, AD]
  demonyms: [Catalan, Catalane]
  wrongDemonyms: [Catalognais, Catalognol, Catalois]
  flag: Quatre bandes horizontales rouges, sur fond jaune.
  flagHistory: La Senyera reprend les armes médiévales des comtes de Barcelone, rois d'Aragon.
- name: la Galice
  code: ES-GA
  level: 5
  location: [-7.9, 42.8]
  area: 29570
  child: Région verte et pluvieuse d'Espagne, au bord de l'océan, où arrivent de nombreux pèlerins à pied.
  text: Communauté autonome du nord-ouest de l'Espagne, dont la côte entaillée de rias vit de la pêche. Sa capitale est le but d'un grand pèlerinage depuis le Moyen Âge.
  capitals: [Saint-Jacques-de-Compostelle]
  languages: [galicien, espagnol]
  highestPoint: [Pena Trevinca, 2127]
  related: [PT]
  demonyms: [Galicien, Galicienne]
  flag: Une bande diagonale bleu ciel sur fond blanc, avec un écu couronné portant un calice.
  flagHistory: Il dérive du pavillon maritime de La Corogne, que les émigrants du XIXe siècle prirent pour emblème.
- name: le Pays basque
  code: ES-PV
  level: 4
  location: [-2.6, 43]
  area: 7230
  child: Région d'Espagne entre océan et montagnes, où l'on joue à la pelote contre un mur.
  text: Communauté autonome du nord de l'Espagne, qui lève ses propres impôts. Au sens culturel, son nom s'étend aussi à la Navarre et à trois anciennes provinces françaises.
  capitals: [Vitoria-Gasteiz (siège des institutions)]
  languages: [basque, espagnol]
  highestPoint: [Aitxuri, 1551]
  related: [FR]
  demonyms: [Basque]
  flag: Une croix blanche posée sur une croix verte en diagonale, sur fond rouge.
  flagHistory: L'ikurriña est dessinée à la fin du XIXe siècle par les frères Arana. Interdite sous Franco, elle redevient officielle avec l'autonomie.
  otherNames: [Euskadi]
- name: les Açores
  code: PT-20
  level: 4
  region: Atlantique Nord
  location: [-28, 38.5, 400]
  area: 2330
  child: Neuf îles portugaises au milieu de l'océan, d'où l'on peut observer des baleines.
  text: Archipel volcanique et région autonome du Portugal, à environ 1 500 km de Lisbonne. Il a donné son nom à l'anticyclone qui apporte le beau temps à l'Europe de l'Ouest.
  capitals: [Ponta Delgada (gouvernement), Horta (assemblée), Angra do Heroísmo (représentant de l'État)]
  languages: [portugais]
  highestPoint: [mont Pico, 2351]
  demonyms: [Açoréen, Açoréenne]
  flag: Deux parties verticales, bleue et blanche, avec un rapace doré sous neuf étoiles.
  flagHistory: Il garde les couleurs de l'ancienne monarchie portugaise. L'oiseau est un autour, « açor » en portugais, et chaque étoile figure une île.
- name: Madère
  code: PT-30
  level: 4
  region: Atlantique Nord
  location: [-16.9, 32.75, 100]
  area: 801
  child: Île portugaise très fleurie, au large de l'Afrique, où il fait doux toute l'année.
  text: Région autonome du Portugal, formée d'îles volcaniques à l'ouest du Maroc. Des canaux, les levadas, y conduisent l'eau des forêts de lauriers vers les cultures en terrasses.
  capitals: [Funchal]
  languages: [portugais]
  highestPoint: [Pico Ruivo, 1862]
  demonyms: [Madérien, Madérienne]
  flag: Trois bandes verticales, bleue, or et bleue, avec une croix rouge et blanche.
  flagHistory: Créé après l'accès à l'autonomie, il porte la croix de l'ordre du Christ, qui ornait les voiles des navigateurs portugais.
- name: Åland
  code: AX
  sovereign: FI
  level: 5
  child: Des milliers de petites îles rocheuses, entre la Suède et la Finlande.
  text: Archipel finlandais de langue suédoise, à l'entrée du golfe de Botnie. Son autonomie et sa démilitarisation ont été garanties en 1921 sous l'égide de la Société des Nations.
  capitals: [Mariehamn]
  languages: [suédois]
  highestPoint: [Orrdalsklint, 129]
  demonyms: [Ålandais, Ålandaise]
  flag: Une croix rouge bordée de jaune, sur fond bleu.
  flagHistory: Officiel depuis 1954, il ajoute au drapeau suédois une croix rouge, couleur des armoiries finlandaises.
- name: les Îles Féroé
  code: FO
  sovereign: DK
  level: 4
  child: Îles du Nord battues par le vent, où les moutons sont plus nombreux que les habitants.
  text: Archipel autonome du royaume du Danemark, entre l'Écosse et l'Islande. Resté hors de l'Union européenne, il vit de la pêche et de l'élevage du saumon.
  capitals: [Tórshavn]
  languages: [féroïen, danois]
  highestPoint: [Slættaratindur, 882]
  demonyms: [Féroïen, Féroïenne]
  flag: Une croix rouge bordée de bleu, sur fond blanc.
  flagHistory: Imaginé par des étudiants en 1919, il est admis sur les navires par les Britanniques en 1940, puis reconnu par le Danemark en 1948.
- name: Gibraltar
  code: GI
  sovereign: GB
  level: 4
  location: [-5.35, 36.14]
  area: 6.8
  child: Gros rocher tout au sud de l'Espagne, où des singes vivent en liberté.
  text: Territoire britannique d'outre-mer établi sur un promontoire calcaire, à l'entrée de la Méditerranée. Pris en 1704, il a été cédé par l'Espagne au traité d'Utrecht, en 1713.
  capitals: [Gibraltar]
  languages: [anglais]
  highestPoint: [le Rocher, 426]
  demonyms: [Gibraltarien, Gibraltarienne]
  flag: Un château rouge d'où pend une clé dorée, sur fond blanc et rouge.
  flagHistory: Il reproduit les armoiries accordées par Isabelle de Castille en 1502. La clé rappelle que la forteresse commande le détroit.
  dispute: Administré par le Royaume-Uni, Gibraltar est revendiqué par l'Espagne ; ses habitants ont refusé une souveraineté partagée en 2002. L'ONU l'inscrit parmi les territoires non autonomes et invite les deux États à négocier.
- name: Guernesey
  code: GG
  sovereign: GB
  level: 4
  child: Petite île proche de la Normandie, où l'écrivain Victor Hugo a longtemps habité.
  text: Île Anglo-Normande qui forme un bailliage avec Aurigny et Sercq. Elle dépend de la Couronne britannique sans faire partie du Royaume-Uni.
  capitals: [Saint-Pierre-Port]
  languages: [anglais, français, guernesiais]
  highestPoint: [le Moulin (Sercq), 114]
  demonyms: [Guernesiais, Guernesiaise]
  flag: Une croix dorée à l'intérieur d'une croix rouge, sur fond blanc.
  flagHistory: En 1985, la croix dorée attribuée à Guillaume le Conquérant est ajoutée pour le distinguer du drapeau anglais.
- name: Jersey
  code: JE
  sovereign: GB
  level: 4
  child: Île toute proche de la France, où l'on parle anglais et où l'on roule à gauche.
  text: La plus grande des îles Anglo-Normandes, à une vingtaine de kilomètres du Cotentin. Dépendance autonome de la Couronne britannique, elle est une importante place financière.
  capitals: [Saint-Hélier]
  languages: [anglais, français, jersiais]
  highestPoint: [Les Platons, 136]
  demonyms: [Jersiais, Jersiaise]
  flag: Une croix rouge en diagonale sur fond blanc, avec un écu couronné à trois léopards.
  flagHistory: L'écu et sa couronne complètent depuis 1981 le simple sautoir rouge utilisé jusque-là.
- name: Sercq
  code: GG-SRK
  level: 6
  location: [-2.36, 49.43]
  area: 5.5
  child: Toute petite île de la Manche, sans voitures, où l'on circule à vélo ou en calèche.
  text: Île Anglo-Normande du bailliage de Guernesey, dotée de son propre parlement. Cette seigneurie a conservé des institutions féodales jusqu'en 2008.
  capitals: []
  languages: [anglais, sercquiais]
  highestPoint: [le Moulin, 114]
  demonyms: [Sercquiais, Sercquiaise]
  flagHistory: Son drapeau, non reproduit ici, est blanc à croix rouge, avec les deux léopards normands dans un angle. Il fut d'abord celui du seigneur.
  otherNames: [Sark]
- name: l'Île de Man
  code: IM
  sovereign: GB
  level: 5
  child: Île entre l'Angleterre et l'Irlande, connue pour ses chats sans queue et ses courses de motos.
  text: Dépendance de la Couronne britannique, au centre de la mer d'Irlande. Son parlement, le Tynwald, remonte à l'époque des Vikings.
  capitals: [Douglas]
  languages: [anglais, mannois]
  highestPoint: [Snaefell, 621]
  demonyms: [Mannois, Mannoise]
  flag: Trois jambes en armure disposées en roue, sur fond rouge.
  flagHistory: Les trois jambes sont l'emblème de l'île depuis le Moyen Âge. Le drapeau est officiel depuis 1932.
- name: Svalbard et Jan Mayen
  code: SJ
  sovereign: "NO"
  level: 5
  location: [5, 77, 800]
  area: 62400
  child: Îles glacées proches du pôle Nord, où vivent des ours blancs.
  text: Ensemble de deux territoires arctiques de la Norvège, un archipel couvert de glaciers et une île volcanique isolée. Un traité de 1920 ouvre le premier aux activités de tous les pays signataires.
  capitals: [Longyearbyen (centre administratif du Svalbard)]
  languages: [norvégien]
  highestPoint: [Beerenberg, 2277]
  flagHistory: Ces îles n'ont pas de drapeau propre ; on y hisse celui de la Norvège.
  otherNames: [Svalbard, Jan Mayen]
- name: Akrotiri et Dhekelia
  code: GB-AKD
  level: 6
  region: Méditerranée orientale
  currency: euro
  location: [32.95, 34.62]
  area: 254
  child: Deux petits morceaux de l'île de Chypre, où sont installés des soldats britanniques.
  text: Deux zones de bases militaires restées sous souveraineté britannique lors de l'indépendance de Chypre, en 1960. Elles sont dirigées par le commandant des forces qui y stationnent.
  capitals: [Episkopi (centre administratif)]
  languages: [anglais, grec]
  highestPoint: collines basses, sans sommet notable
  neighbours: [CY]
  flagHistory: Le territoire n'a pas de drapeau propre et utilise celui du Royaume-Uni.
- name: Chypre du Nord
  code: CY-NOR
  level: 5
  region: Méditerranée orientale
  currency: livre turque
  location: [33.6, 35.27]
  area: 3355
  child: Partie d'une île de la Méditerranée coupée en deux. On y parle turc.
  text: Entité séparatiste proclamée en 1983 sur le tiers de l'île passé sous le contrôle de l'armée turque en 1974. Son économie dépend étroitement de la Turquie.
  capitals: [Nicosie-Nord]
  languages: [turc]
  highestPoint: [mont Selvili, 1024]
  related: [TR]
  demonyms: [Chypriote turc, Chypriote turque]
  flagHistory: Son drapeau, non reproduit ici, inverse les couleurs de celui de la Turquie, avec un croissant et une étoile rouges entre deux bandes rouges.
  dispute: Le territoire est administré par des autorités que seule la Turquie reconnaît, et revendiqué par Chypre. Le Conseil de sécurité de l'ONU a déclaré sa sécession juridiquement nulle en 1983.
- name: la Transnistrie
  code: MD-SN
  level: 5
  currency: rouble de Transnistrie
  location: [29.4, 47.2]
  area: 4160
  child: Longue et fine bande de terre, entre un fleuve et l'Ukraine.
  text: Région séparatiste de Moldavie, étirée sur la rive gauche du Dniestr. Industrielle et largement russophone, elle échappe au pouvoir central depuis la guerre de 1992.
  capitals: [Tiraspol]
  languages: [russe, roumain (moldave), ukrainien]
  highestPoint: collines de moins de 300 m
  related: [UA]
  demonyms: [Transnistrien, Transnistrienne]
  flagHistory: Son drapeau, non reproduit ici, est celui de la Moldavie soviétique, rouge à bande verte, avec la faucille et le marteau.
  dispute: Administrée par des séparatistes soutenus par la Russie, elle est revendiquée par la Moldavie. Aucun membre de l'ONU ne reconnaît son indépendance, et l'Assemblée générale a demandé en 2018 le retrait des troupes russes.
- name: la Gagaouzie
  code: MD-GA
  level: 6
  location: [28.66, 46.2]
  area: 1840
  child: Petite région de vignes, en Moldavie, dont les habitants parlent une langue proche du turc.
  text: Région du sud de la Moldavie, autonome depuis 1994 et faite de plusieurs morceaux séparés. Son peuple est de langue turcique et de religion orthodoxe.
  capitals: [Comrat]
  languages: [gagaouze, roumain, russe]
  highestPoint: collines basses, sans sommet notable
  demonyms: [Gagaouze]
  flagHistory: Son drapeau, non reproduit ici, date de l'autonomie. Il est bleu, blanc et rouge, avec trois étoiles dorées.
