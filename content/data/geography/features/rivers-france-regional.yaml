- headword: Vendée
  domain: rivers
  kind: rivière
  level: 4
  child: Petite rivière de l'Ouest qui finit dans le Marais poitevin.
  text: Elle traverse la forêt de Mervent et Fontenay-le-Comte, puis rejoint la Sèvre Niortaise. Un département a reçu son nom en 1790.
  length: 82
  countries: [France]
  related: [Sèvre Niortaise]
- headword: Aulne
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Fleuve breton qui fait de grandes boucles avant la rade de Brest.
  text: Il serpente entre les monts d'Arrée et les montagnes Noires et arrose Châteaulin. Canalisé, il forme l'extrémité du canal de Nantes à Brest.
  length: 144
  countries: [France]
  related: [rade de Brest]
- headword: Odet
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve breton qui traverse Quimper sous des passerelles fleuries.
  text: Né dans les montagnes Noires, il devient après Quimper une ria boisée et sinueuse, qui s'ouvre sur l'Atlantique face aux îles Glénan.
  length: 63
  countries: [France]
- headword: Huisne
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui traverse les prairies du Perche, pays des gros chevaux.
  text: Née dans l'Orne, elle arrose Nogent-le-Rotrou et La Ferté-Bernard, puis se jette dans la Sarthe au Mans, qu'elle alimente en eau potable.
  length: 165
  countries: [France]
  related: [Sarthe]
- headword: Risle
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Normandie qui coule entre prés et vieux moulins.
  text: Dernier affluent notable de la Seine, qu'elle rejoint dans son estuaire après avoir traversé L'Aigle, Brionne et Pont-Audemer.
  length: 145
  countries: [France]
  related: [Seine]
- headword: Epte
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière dont l'eau remplit le bassin aux nénuphars du peintre Monet.
  text: Affluent de la Seine, rejointe près de Giverny. Depuis le traité de 911 avec Rollon, elle sépare le Vexin normand du Vexin français.
  length: 113
  countries: [France]
  related: [Seine]
- headword: Touques
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve normand qui sépare Deauville de Trouville.
  text: Elle draine les herbages et les vergers du pays d'Auge, par Lisieux et Pont-l'Évêque. La truite de mer y remonte en nombre.
  length: 108
  countries: [France]
  related: [Manche]
- headword: Ourcq
  domain: rivers
  kind: rivière
  level: 5
  child: Petite rivière dont l'eau arrive à Paris par un canal.
  text: Affluent de la Marne, en partie détourné sur ordre de Bonaparte pour approvisionner la capitale. Son canal aboutit au bassin de la Villette.
  length: 87
  countries: [France]
  related: [Marne, canal Saint-Martin]
- headword: Armançon
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Bourgogne qui coule au pied de vieilles tours.
  text: Né dans l'Auxois, il contourne Semur, passe à Tonnerre et rejoint l'Yonne à Migennes. Le canal de Bourgogne suit sa vallée.
  length: 202
  countries: [France]
  related: [Yonne]
- headword: Scarpe
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Nord qui passe à Arras et à Douai.
  text: Affluent de l'Escaut né en Artois. Canalisée sur les deux tiers de son cours, elle desservait le bassin minier.
  length: 102
  countries: [France]
  related: [Escaut]
- headword: Deûle
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière à péniches qui passe à Lille.
  text: Affluent de la Lys, presque entièrement canalisé. Lille est née entre ses bras, et son port fluvial est relié à Dunkerque et à la Belgique.
  countries: [France]
  related: [Lys]
- headword: Aa
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve du Nord dont le nom s'écrit avec deux fois la même lettre.
  text: Né dans les collines de l'Artois, il traverse le marais de Saint-Omer, puis la Flandre maritime, et atteint la mer du Nord à Gravelines.
  length: 89
  countries: [France]
  related: [mer du Nord]
- headword: Semois
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui fait de grandes boucles dans la forêt des Ardennes.
  text: Née à Arlon, elle enserre le château de Bouillon dans l'un de ses méandres encaissés, puis rejoint la Meuse à Monthermé.
  length: 210
  countries: [Belgique, France]
  related: [Meuse, Ardenne]
  otherNames: [Semoy]
- headword: Loue
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Jura qui sort d'une grotte, au pied d'une falaise.
  text: Résurgence alimentée en partie par des pertes du Doubs, qu'elle retrouve en aval de Dole. Courbet, né à Ornans, a souvent peint sa vallée.
  length: 122
  countries: [France]
  related: [Doubs]
- headword: Arc
  domain: rivers
  kind: rivière
  level: 5
  child: Torrent de Savoie qui longe la route de l'Italie.
  text: Affluent de l'Isère, il draine la Maurienne, grande voie vers le Mont-Cenis et le Fréjus. Son énergie y a fixé l'industrie de l'aluminium.
  length: 127
  countries: [France]
  related: [Isère]
- headword: Romanche
  domain: rivers
  kind: rivière
  level: 6
  child: Torrent des Alpes nourri par les glaciers, près de Grenoble.
  text: Née dans le massif des Écrins, elle passe au pied de la Meije, traverse l'Oisans et rejoint le Drac en aval de Vizille.
  length: 78
  countries: [France]
  related: [Drac, Meije]
- headword: Ubaye
  domain: rivers
  kind: rivière
  level: 5
  child: Torrent des Alpes que l'on descend en bateau gonflable.
  text: Elle arrose Barcelonnette et se jette dans le lac de Serre-Ponçon. Sa vallée, rattachée à la France en 1713, est réputée pour les sports d'eau vive.
  length: 83
  countries: [France]
  related: [Durance]
- headword: Argens
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Fleuve de Provence qui arrive à la mer près de Fréjus.
  text: Principal cours d'eau du département du Var. Sa basse plaine, exposée à de graves inondations, sépare les Maures de l'Esterel.
  length: 116
  countries: [France]
  related: [massif des Maures]
- headword: Orb
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Fleuve du Midi qui passe au pied de la cathédrale de Béziers.
  text: Né au sud du Larzac, il contourne le Caroux et traverse le vignoble languedocien. Le canal du Midi le franchit par un pont-canal.
  length: 135
  countries: [France]
  related: [canal du Midi]
- headword: Têt
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Fleuve qui descend des Pyrénées et traverse Perpignan.
  text: Née au pied du Carlit, elle suit le Conflent sous le Canigou, puis irrigue les vergers du Roussillon avant la Méditerranée.
  length: 115
  countries: [France]
  related: [Canigou]
- headword: Tech
  domain: rivers
  kind: fleuve côtier
  level: 6
  child: Petit fleuve qui coule tout au sud de la France, près de l'Espagne.
  text: Il draine le Vallespir, passe à Céret et finit près d'Argelès. Sa crue d'octobre 1940 reste l'une des plus violentes connues en France.
  length: 84
  countries: [France]
  related: [Canigou]
- headword: Agout
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Castres, bordée de maisons colorées aux pieds dans l'eau.
  text: Né dans les monts de l'Espinouse, il contourne les granites du Sidobre et rejoint le Tarn. Tanneurs et teinturiers ont longtemps utilisé ses eaux.
  length: 194
  countries: [France]
  related: [Tarn]
- headword: Baïse
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Gascogne où l'on se promène en bateau.
  text: Issue du plateau de Lannemezan, elle arrose Condom et Nérac, puis rejoint la Garonne. Canalisée, elle servait au transport de l'armagnac.
  length: 188
  countries: [France]
  related: [Garonne]
- headword: Nive
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Pays basque qui traverse le vieux Bayonne.
  text: Formée de torrents pyrénéens près de Saint-Jean-Pied-de-Port, elle franchit le défilé du Pas de Roland, passe à Cambo et se jette dans l'Adour.
  length: 79
  countries: [France]
  related: [Adour]
- headword: Leyre
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve qui coule sous un tunnel d'arbres, dans les Landes.
  text: Elle draine les sables de la forêt landaise et forme, au fond du bassin d'Arcachon, un delta fréquenté par les oiseaux migrateurs.
  countries: [France]
  related: [bassin d'Arcachon]
  otherNames: [Eyre]
- headword: Gartempe
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui bondit sur les rochers entre Limousin et Poitou.
  text: Principal affluent de la Creuse, elle arrose Montmorillon et longe l'abbaye de Saint-Savin, célèbre pour ses peintures romanes.
  length: 205
  countries: [France]
  related: [Creuse]
- headword: Sioule
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière d'Auvergne qui coule dans des gorges, près des volcans.
  text: Née au nord des monts Dore, elle entaille les Combrailles, passe sous le viaduc des Fades et rejoint l'Allier après Saint-Pourçain.
  length: 164
  countries: [France]
  related: [Allier]
- headword: Nièvre
  domain: rivers
  kind: rivière
  level: 5
  child: Petite rivière qui rejoint la Loire dans la ville de Nevers.
  text: Modeste affluent de rive droite de la Loire, qui animait autrefois de nombreuses forges. Un département bourguignon porte son nom.
  length: 50
  countries: [France]
  related: [Loire]
- headword: Tavignano
  domain: rivers
  kind: fleuve côtier
  level: 6
  child: Fleuve de Corse qui passe au pied de la citadelle de Corte.
  text: Deuxième cours d'eau de l'île. Sorti du lac de Nino, il creuse des gorges profondes et atteint la mer près de l'antique Aléria.
  length: 89
  countries: [France]
  related: [Corse]
- headword: Approuague
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve de Guyane dont les rapides secouent les pirogues.
  text: Il traverse la forêt de l'est guyanais, borde la réserve des Nouragues et passe à Régina. On découvrit de l'or dans son bassin en 1855.
  countries: [Guyane]
  related: [Oyapock]
- headword: canal Saint-Martin
  domain: rivers
  kind: canal
  level: 4
  child: Chemin d'eau de Paris, avec des écluses et des passerelles de fer.
  text: Inauguré en 1825, il relie le bassin de la Villette à la Seine par neuf écluses. Il est couvert sur près de la moitié de son parcours.
  length: 4.5
  countries: [France]
  related: [Paris, Ourcq]
- headword: canal de Briare
  domain: rivers
  kind: canal
  level: 5
  child: Très vieux chemin d'eau qui aide les bateaux à passer de la Loire à la Seine.
  text: Commencé sous Henri IV et ouvert en 1642, il fut le premier grand canal français à franchir par des écluses une ligne de partage des eaux.
  countries: [France]
  related: [Loire, Loing]
- headword: canal de Bourgogne
  domain: rivers
  kind: canal
  level: 5
  child: Chemin d'eau qui passe à Dijon et traverse une colline dans un tunnel.
  text: Achevé en 1832, il unit l'Yonne à la Saône, donc les bassins de la Seine et du Rhône. Il est aujourd'hui voué à la plaisance.
  length: 242
  countries: [France]
  related: [Yonne, Saône]
- headword: canal de Nantes à Brest
  domain: rivers
  kind: canal
  level: 5
  child: Long chemin d'eau qui traverse la Bretagne et que l'on suit à vélo.
  text: Décidé par Napoléon pour déjouer le blocus maritime anglais, il enchaîne plusieurs rivières canalisées. Le barrage de Guerlédan l'a coupé en deux.
  length: 364
  countries: [France]
  related: [Erdre, Aulne]
