- headword: louve romaine
  originalName: lupa
  category: creature
  minLevel: 1
  child: La bête sauvage qui a nourri de son lait Romulus et Rémus.
  text: Animal qui allaite Romulus et Rémus, abandonnés au bord du Tibre. Elle est devenue l'emblème de Rome.
  related: [Romulus, Rémus, Tibre]

- headword: oies du Capitole
  category: creature
  minLevel: 2
  child: Les oiseaux qui ont sauvé Rome en criant pendant la nuit.
  text: Oiseaux sacrés de Junon dont les cris dénoncent un assaut nocturne des Gaulois. La tradition place l'épisode en 390 av. J.-C.
  related: [Capitole, Junon, Gaulois]

- headword: faune
  originalName: faunus
  category: creature
  minLevel: 2
  child: Un petit être des bois, avec des cornes et des pattes de chèvre.
  text: Génie champêtre à cornes et à pieds de chèvre. Les poètes le rapprochent des satyres grecs.
  related: [Faunus, Génie]

- headword: nymphe
  originalName: nympha
  category: creature
  minLevel: 2
  child: Une jeune déesse qui habite une source ou un arbre.
  text: Divinité féminine des sources, des bois ou des montagnes. Les naïades vivent dans les eaux, les dryades dans les arbres.

- headword: Cacus
  originalName: Cacus
  category: creature
  minLevel: 4
  child: Le géant cracheur de feu qui vola les bœufs d'Hercule.
  text: Fils monstrueux de Vulcain qui vole les bœufs d'Hercule en les tirant par la queue. Le héros le tue dans sa grotte de l'Aventin.
  related: [Vulcain, Hercule, Aventin]

- headword: Cerbère
  originalName: Cerberus
  category: creature
  minLevel: 1
  child: Le chien à trois têtes qui garde le royaume des morts.
  text: Chien à trois têtes, gardien des Enfers. Dans l'Énéide, la Sibylle de Cumes l'endort avec un gâteau.
  related: [Enfers, Énéide, Sibylle de Cumes]

- headword: phénix
  originalName: phoenix
  category: creature
  minLevel: 1
  child: L'oiseau merveilleux qui renaît de ses cendres.
  text: Oiseau fabuleux, unique de son espèce, qui renaît après sa mort. Ovide lui prête cinq siècles de vie.
  related: [Ovide]

- headword: lémures
  originalName: lemures
  category: creature
  minLevel: 5
  child: Les fantômes que l'on chasse en jetant des fèves noires.
  text: Spectres des morts qui reviennent hanter les maisons. En mai, le père de famille les écarte en jetant des fèves noires.

- headword: strige
  originalName: strix
  category: creature
  minLevel: 5
  child: Un oiseau de nuit légendaire qui s'attaque aux bébés.
  text: Oiseau nocturne maléfique, réputé boire le sang des nourrissons. Ovide le décrit dans les Fastes.
  related: [Ovide, Fastes]

- headword: basilic
  originalName: basiliscus
  category: creature
  minLevel: 2
  child: Le serpent fabuleux qui tue d'un seul regard.
  text: Serpent fabuleux dont le souffle ou le regard tue. Son nom grec signifie « petit roi ».

- headword: Harpies
  originalName: Harpyiae
  category: creature
  minLevel: 3
  child: Des oiseaux à visage de femme qui volent les repas.
  text: Monstres ailés à visage de femme, qui pillent et souillent les repas. Énée les rencontre aux îles Strophades.
  related: [Énée]

- headword: centaure
  originalName: centaurus
  category: creature
  minLevel: 1
  child: Un être moitié homme, moitié cheval.
  text: Être au buste d'homme et au corps de cheval. La plupart sont brutaux, mais le sage Chiron éduque Achille.

- headword: griffon
  originalName: gryps
  category: creature
  minLevel: 2
  child: Un animal au corps de lion et à la tête d'aigle.
  text: Animal fabuleux à corps de lion, à tête et à ailes d'aigle. Il passe pour garder l'or des pays du Nord.

- headword: Triton
  originalName: Triton
  category: creature
  minLevel: 2
  child: Un homme à queue de poisson qui souffle dans un coquillage.
  text: Fils de Neptune, à buste d'homme et à queue de poisson. Le son de sa conque fait reculer les flots.
  related: [Neptune]

- headword: Apollon
  originalName: Apollo
  category: deity
  minLevel: 1
  child: Le dieu de la lumière et de la musique, qui joue de la lyre.
  text: Dieu de la lumière, des arts et des oracles, frère de Diane. Auguste lui élève un temple sur le Palatin.
  related: [Diane, Auguste, Palatin]

- headword: Bacchus
  originalName: Bacchus
  category: deity
  minLevel: 2
  child: Le dieu du vin et de la fête, couronné de lierre.
  text: Dieu du vin et de l'ivresse, fils de Jupiter et de Sémélé. C'est le Dionysos des Grecs.
  related: [Liber, Jupiter]

- headword: Saturne
  originalName: Saturnus
  category: deity
  minLevel: 2
  child: Le vieux dieu à la faux, père de Jupiter.
  text: Père de Jupiter, assimilé au Cronos des Grecs. Détrôné, il se réfugie dans le Latium et y fait régner l'âge d'or.
  related: [Saturnales, Jupiter, Latium]

- headword: Cupidon
  originalName: Cupido
  category: deity
  minLevel: 1
  child: Le petit dieu ailé dont les flèches rendent amoureux.
  text: Dieu du désir amoureux, fils de Vénus, armé d'un arc. Assimilé à Éros, il s'éprend de Psyché.
  related: [Vénus, Psyché]

- headword: Proserpine
  originalName: Proserpina
  category: deity
  minLevel: 2
  child: La reine du monde des morts, qui revient sur terre chaque printemps.
  text: Fille de Cérès, enlevée par Pluton, qui la fait reine des Enfers. C'est la Perséphone des Grecs.
  related: [Cérès, Pluton, Enfers]

- headword: Esculape
  originalName: Aesculapius
  category: deity
  minLevel: 3
  child: Le dieu médecin, dont le bâton porte un serpent.
  text: Dieu de la médecine, fils d'Apollon. Venu d'Épidaure, son culte s'installe sur l'île du Tibre.
  related: [Apollon, Tibre]

- headword: Lares
  originalName: Lares
  category: deity
  minLevel: 3
  child: Les petits dieux danseurs qui veillent sur la maison et les carrefours.
  text: Dieux protecteurs du foyer et des carrefours. On les figure en jeunes gens dansant, une corne à boire à la main.
  related: [laraire, Pénates]

- headword: Pénates
  originalName: Penates
  category: deity
  minLevel: 3
  child: Les dieux qui gardent les provisions de la famille.
  text: Dieux domestiques, gardiens du garde-manger. Énée emporte ceux de Troie jusqu'en Italie.
  related: [Lares, Énée]

- headword: Mânes
  originalName: Manes
  category: deity
  minLevel: 4
  child: Les esprits des morts, honorés sur les tombes.
  text: Âmes des morts, honorées comme des divinités. Les épitaphes leur sont dédiées par les lettres D. M.
  related: [Parentalia]

- headword: Fortune
  originalName: Fortuna
  category: deity
  minLevel: 3
  child: La déesse de la chance, qui fait tourner sa roue.
  text: Déesse du hasard et de la chance, figurée avec un gouvernail ou une roue. Elle a un grand sanctuaire à Préneste.
  related: [Préneste]

- headword: Faunus
  originalName: Faunus
  category: deity
  minLevel: 4
  child: Le dieu des troupeaux, qui ressemble au dieu grec Pan.
  text: Dieu italique des troupeaux, assimilé à Pan. Dans l'Énéide, il rend des oracles à son fils Latinus.
  related: [Énéide, Latinus]

- headword: Flore
  originalName: Flora
  category: deity
  minLevel: 2
  child: La déesse qui fait éclore les fleurs.
  text: Déesse des fleurs et de la floraison. Ses jeux, les Floralies, commencent à la fin d'avril.

- headword: Pomone
  originalName: Pomona
  category: deity
  minLevel: 3
  child: La déesse qui prend soin des arbres fruitiers.
  text: Divinité des fruits et des vergers. Ovide raconte comment Vertumne gagne son amour.
  related: [Ovide, Vertumne]

- headword: Aurore
  originalName: Aurora
  category: deity
  minLevel: 2
  child: La déesse qui ouvre chaque matin les portes du jour.
  text: Déesse du point du jour, l'Éos des Grecs. Elle obtient pour Tithon l'immortalité, mais oublie de demander la jeunesse.

- headword: Victoire
  originalName: Victoria
  category: deity
  minLevel: 3
  child: La déesse ailée qui couronne les gagnants.
  text: Déesse ailée qui apporte la palme et la couronne au vainqueur. Auguste place sa statue dans la Curie.
  related: [Auguste, Curie]

- headword: Quirinus
  originalName: Quirinus
  category: deity
  minLevel: 5
  child: Le dieu que Romulus est devenu en montant au ciel.
  text: Ancien dieu des citoyens, identifié à Romulus divinisé. Comme Jupiter et Mars, il est servi par un flamine majeur.
  related: [Romulus, Jupiter, Mars]

- headword: Bellone
  originalName: Bellona
  category: deity
  minLevel: 5
  child: La déesse des batailles, qui accompagne Mars avec son fouet.
  text: Déesse de la fureur guerrière, compagne de Mars. Le Sénat reçoit dans son temple les généraux revenant de campagne.
  related: [Mars, Sénat]

- headword: Cybèle
  originalName: Cybele
  category: deity
  minLevel: 4
  child: La Grande Mère, dont le char est tiré par des lions.
  text: Déesse phrygienne appelée la Grande Mère des dieux. Sa pierre noire est apportée à Rome en 204 av. J.-C.
  related: [Attis]

- headword: Isis
  originalName: Isis
  category: deity
  minLevel: 3
  child: La déesse magicienne d'Égypte, adorée aussi par les Romains.
  text: Déesse égyptienne, épouse d'Osiris, dont le culte gagne tout l'Empire. Elle a un temple à Pompéi.
  related: [Pompéi]

- headword: Mithra
  originalName: Mithras
  category: deity
  minLevel: 4
  child: Le dieu au bonnet pointu qui terrasse un taureau.
  text: Dieu d'origine iranienne, représenté immolant un taureau. Son culte à mystères est répandu chez les soldats.

- headword: Parques
  originalName: Parcae
  category: deity
  minLevel: 3
  child: Les trois sœurs qui filent et coupent le fil de la vie.
  text: Trois fileuses qui fixent la destinée de chaque mortel. Elles correspondent aux Moires grecques.

- headword: Furies
  originalName: Furiae
  category: deity
  minLevel: 3
  child: Les déesses coiffées de serpents qui poursuivent les criminels.
  text: Déesses de la vengeance, assimilées aux Érinyes. Elles se nomment Alecto, Tisiphone et Mégère.

- headword: Muses
  originalName: Musae
  category: deity
  minLevel: 2
  child: Les neuf sœurs qui donnent des idées aux artistes.
  text: Neuf filles de Jupiter et de la Mémoire, protectrices des arts. Apollon conduit leur chœur.
  related: [Jupiter, Apollon]

- headword: Grâces
  originalName: Gratiae
  category: deity
  minLevel: 3
  child: Les trois déesses du charme, qui dansent ensemble.
  text: Trois compagnes de Vénus, qui personnifient le charme et la joie. Ce sont les Charites des Grecs.
  related: [Vénus]

- headword: Latone
  originalName: Latona
  category: deity
  minLevel: 4
  child: La mère des jumeaux Apollon et Diane.
  text: Mère d'Apollon et de Diane, la Léto des Grecs. Elle change en grenouilles les paysans qui l'empêchent de boire.
  related: [Apollon, Diane]

- headword: Sol Invictus
  originalName: Sol Invictus
  category: deity
  minLevel: 5
  child: Le dieu Soleil que personne ne peut vaincre.
  text: Dieu solaire dont Aurélien fait le protecteur de l'Empire en 274. Sa naissance est fêtée le 25 décembre.
  related: [Aurélien]

- headword: Luna
  originalName: Luna
  category: deity
  minLevel: 3
  child: La déesse qui éclaire la nuit, un croissant sur le front.
  text: Déesse de l'astre des nuits, la Séléné des Grecs. Elle a un temple sur l'Aventin.
  related: [Aventin]

- headword: Tellus
  originalName: Tellus
  category: deity
  minLevel: 5
  child: La déesse qui est la Terre elle-même.
  text: Déesse qui personnifie la Terre nourricière. Elle est associée à Cérès dans les fêtes des semailles.
  related: [Cérès]

- headword: Génie
  originalName: Genius
  category: deity
  minLevel: 4
  child: L'esprit qui protège chaque homme depuis sa naissance.
  text: Divinité personnelle qui naît avec chaque homme et veille sur lui. On l'honore le jour de l'anniversaire.
  related: [laraire]

- headword: Silvain
  originalName: Silvanus
  category: deity
  minLevel: 5
  child: Le dieu des forêts, accompagné de son chien.
  text: Dieu des bois et des lisières, figuré avec une serpe et un chien. Son culte, privé, est très populaire.

- headword: Vertumne
  originalName: Vertumnus
  category: deity
  minLevel: 5
  child: Le dieu des saisons, qui adore se déguiser.
  text: Dieu des changements et des saisons, capable de prendre toutes les formes. Il se déguise en vieille femme pour approcher Pomone.
  related: [Pomone]

- headword: Terminus
  originalName: Terminus
  category: deity
  minLevel: 4
  child: Le dieu des pierres qui marquent la limite des champs.
  text: Dieu des bornes et des limites. Il refusa, dit-on, de céder sa place à Jupiter sur le Capitole.
  related: [Jupiter, Capitole]

- headword: Ops
  originalName: Ops
  category: deity
  minLevel: 6
  child: La déesse de l'abondance, épouse de Saturne.
  text: Déesse de l'abondance, donnée pour épouse à Saturne. Elle est assimilée à la Rhéa des Grecs.
  related: [Saturne]

- headword: Liber
  originalName: Liber Pater
  category: deity
  minLevel: 5
  child: Le dieu fêté le jour où les garçons prennent leur toge d'adulte.
  text: Vieux dieu italique de la fécondité, honoré avec Cérès près de l'Aventin. Fêté le 17 mars, il est assimilé à Bacchus.
  related: [Cérès, Aventin, Bacchus]

- headword: Concorde
  originalName: Concordia
  category: deity
  minLevel: 4
  child: La déesse de la bonne entente entre les citoyens.
  text: Déesse de l'entente entre les citoyens. Son temple domine le Forum romain, au pied du Capitole.
  related: [Forum romain, Capitole]

- headword: Éole
  originalName: Aeolus
  category: deity
  minLevel: 2
  child: Le maître des vents, qu'il enferme dans une caverne.
  text: Roi des vents, qu'il tient captifs dans une caverne. À la demande de Junon, il les déchaîne contre Énée.
  related: [Junon, Énée]

- headword: Épona
  originalName: Epona
  category: deity
  minLevel: 3
  child: La déesse gauloise qui protège les chevaux.
  text: Déesse gauloise des chevaux. Les cavaliers de l'armée romaine répandent son culte dans l'Empire.

- headword: triade capitoline
  category: deity
  minLevel: 4
  child: Jupiter, Junon et Minerve, honorés dans un même temple.
  text: Groupe formé par Jupiter, Junon et Minerve, protecteurs de l'État. De nombreuses cités lui élèvent un temple, à l'image de Rome.
  related: [Capitole, Jupiter, Junon, Minerve]

- headword: Bona Dea
  originalName: Bona Dea
  category: deity
  minLevel: 6
  child: La déesse dont la fête secrète était interdite aux hommes.
  text: Déesse dont les rites nocturnes sont réservés aux femmes. En 62 av. J.-C., Clodius s'y introduit déguisé.
  related: [Clodius]

- headword: Palès
  originalName: Pales
  category: deity
  minLevel: 6
  child: La divinité des bergers, fêtée le jour de l'anniversaire de Rome.
  text: Divinité des bergers, fêtée le 21 avril aux Parilia. On y saute par-dessus des feux de paille.

- headword: Lucine
  originalName: Lucina
  category: deity
  minLevel: 5
  child: La déesse qui aide les bébés à voir le jour.
  text: Déesse qui amène les nouveau-nés à la lumière. Son nom est le plus souvent un surnom de Junon.
  related: [Junon]

- headword: Maia
  originalName: Maia
  category: deity
  minLevel: 5
  child: La mère du dieu Mercure.
  text: Déesse italique confondue avec la Pléiade mère de Mercure. Certains Anciens lui rattachaient le nom du mois de mai.
  related: [Mercure]

- headword: Juturne
  originalName: Juturna
  category: deity
  minLevel: 6
  child: La nymphe des sources qui protège son frère Turnus.
  text: Nymphe des sources, sœur de Turnus dans l'Énéide. Sa fontaine se trouve sur le Forum romain.
  related: [Turnus, Énéide, Forum romain]

- headword: Égérie
  originalName: Egeria
  category: deity
  minLevel: 4
  child: La nymphe qui conseillait en secret le roi Numa.
  text: Nymphe qui inspire à Numa Pompilius ses lois religieuses. Son nom désigne aujourd'hui une inspiratrice.
  related: [Numa Pompilius]

- headword: Carmenta
  originalName: Carmenta
  category: deity
  minLevel: 7
  child: La mère du roi Évandre, qui chantait l'avenir.
  text: Prophétesse divinisée, mère d'Évandre. Les Romaines la fêtent en janvier.
  related: [Évandre]

- headword: Camènes
  originalName: Camenae
  category: deity
  minLevel: 6
  child: Les nymphes d'une source de Rome, devenues les amies des poètes.
  text: Nymphes d'une source voisine de la porte Capène. Les poètes latins les identifient aux Muses.
  related: [Muses]

- headword: Fides
  originalName: Fides
  category: deity
  minLevel: 5
  child: La déesse des promesses tenues.
  text: Déesse de la parole donnée et de la loyauté. Deux mains droites jointes sont son emblème.

- headword: Pietas
  originalName: Pietas
  category: deity
  minLevel: 5
  child: La déesse du respect que l'on doit aux parents et aux dieux.
  text: Personnification du devoir envers les dieux, les parents et la patrie. Énée est le modèle de cette vertu.
  related: [Énée]

- headword: Pax
  originalName: Pax
  category: deity
  minLevel: 4
  child: La déesse qui arrive avec son rameau d'olivier quand la guerre finit.
  text: Déesse de la paix, figurée avec un rameau d'olivier. Auguste lui consacre un autel, Vespasien un temple.
  related: [Autel de la Paix, Auguste, Vespasien]

- headword: Libertas
  originalName: Libertas
  category: deity
  minLevel: 5
  child: La déesse qui tient le bonnet des esclaves libérés.
  text: Déesse de la condition d'homme libre, dont l'attribut est le bonnet des affranchis. Elle a un temple sur l'Aventin.
  related: [Aventin]

- headword: Renommée
  originalName: Fama
  category: deity
  minLevel: 4
  child: La déesse aux mille bouches, qui répand les nouvelles.
  text: Personnification de la rumeur, qui répand le vrai comme le faux. Virgile la peint ailée, couverte d'yeux, de langues et d'oreilles.
  related: [Virgile]

- headword: Orcus
  originalName: Orcus
  category: deity
  minLevel: 5
  child: Un dieu effrayant de la mort, qui aurait donné son nom aux ogres.
  text: Démon romain de la mort, souvent confondu avec Pluton. Le mot « ogre » vient probablement de son nom.
  related: [Pluton]

- headword: Juventas
  originalName: Juventas
  category: deity
  minLevel: 6
  child: La déesse de la jeunesse.
  text: Déesse protectrice des jeunes gens parvenus à l'âge d'homme. Elle est assimilée à Hébé.

- headword: Salus
  originalName: Salus
  category: deity
  minLevel: 6
  child: La déesse qui garde le peuple sain et sauf.
  text: Déesse de la sauvegarde de l'État, puis de la santé. Assimilée à Hygie, elle a un temple sur le Quirinal.
  related: [Quirinal]

- headword: Spes
  originalName: Spes
  category: deity
  minLevel: 6
  child: La déesse de l'espoir, qui tient une fleur.
  text: Déesse de l'espérance. Les monnaies la montrent marchant, une fleur à la main.

- headword: Virtus
  originalName: Virtus
  category: deity
  minLevel: 5
  child: La déesse casquée du courage.
  text: Personnification du courage guerrier, figurée en Amazone. Son culte est associé à celui de l'Honneur.

- headword: Consus
  originalName: Consus
  category: deity
  minLevel: 7
  child: Le dieu des réserves de blé, dont l'autel est enterré.
  text: Dieu des grains engrangés, dont l'autel est enfoui dans le Grand Cirque. L'enlèvement des Sabines a lieu pendant sa fête.
  related: [Grand Cirque, enlèvement des Sabines]

- headword: Anna Perenna
  originalName: Anna Perenna
  category: deity
  minLevel: 7
  child: La déesse de l'année qui recommence, fêtée par un grand pique-nique.
  text: Déesse du retour de l'année, fêtée le 15 mars. Le peuple va alors boire et danser près du Tibre.
  related: [Tibre]

- headword: Mater Matuta
  originalName: Mater Matuta
  category: deity
  minLevel: 7
  child: La déesse que les Romaines priaient pour leurs neveux et nièces.
  text: Déesse du matin, fêtée par les matrones aux Matralia, le 11 juin. Elles la prient pour les enfants de leurs sœurs.

- headword: Libitine
  originalName: Libitina
  category: deity
  minLevel: 7
  child: La déesse qui veille sur les enterrements.
  text: Déesse des funérailles. Les entrepreneurs de pompes funèbres sont établis dans son bois sacré.

- headword: Attis
  originalName: Attis
  category: deity
  minLevel: 6
  child: Le jeune berger aimé de la déesse Cybèle.
  text: Berger phrygien aimé de Cybèle, dont la mort est pleurée chaque printemps. Le pin lui est consacré.
  related: [Cybèle]

- headword: Sérapis
  originalName: Serapis
  category: deity
  minLevel: 6
  child: Le dieu barbu d'Alexandrie, coiffé d'une mesure à grain.
  text: Dieu gréco-égyptien dont le grand temple est à Alexandrie. Son culte se répand avec celui d'Isis.
  related: [Alexandrie, Isis]

- headword: Cernunnos
  originalName: Cernunnos
  category: deity
  minLevel: 4
  child: Le dieu gaulois qui porte des bois de cerf.
  text: Dieu gaulois à ramure de cerf, souvent assis en tailleur. Son nom se lit sur le pilier des Nautes.
  related: [pilier des Nautes]

- headword: Toutatis
  originalName: Teutates
  category: deity
  minLevel: 2
  child: Le dieu gaulois protecteur de la tribu, par qui jure Astérix.
  text: Dieu gaulois dont le nom évoque la tribu qu'il protège. Lucain le cite avec Ésus et Taranis.
  related: [Lucain, Taranis]

- headword: Taranis
  originalName: Taranis
  category: deity
  minLevel: 4
  child: Le dieu gaulois du tonnerre.
  text: Dieu gaulois du tonnerre, rapproché de Jupiter. On lui attribue la roue pour emblème.
  related: [Jupiter]

- headword: Aquilon
  originalName: Aquilo
  category: deity
  minLevel: 4
  child: Le vent du nord, glacé et violent.
  text: Vent du nord, froid et violent. Il correspond au Borée des Grecs.
  related: [Éole]

- headword: Morphée
  originalName: Morpheus
  category: deity
  minLevel: 2
  child: Le dieu des rêves ; on tombe dans ses bras en s'endormant.
  text: Fils du Sommeil, qui prend forme humaine dans les songes. Ovide le met en scène dans l'histoire d'Alcyone.
  related: [Ovide]
