- headword: Germanie
  originalName: Germania
  category: place
  minLevel: 3
  child: Le pays de forêts qui s'étend de l'autre côté du Rhin.
  text: Vaste pays situé à l'est du Rhin et au nord du Danube, que Rome ne parvient pas à soumettre. Deux provinces frontalières portent aussi ce nom.
  related: [Germains, Rhin, Danube]

- headword: Bretagne
  originalName: Britannia
  category: place
  minLevel: 3
  child: Pour les Romains, la grande île où se trouve aujourd'hui l'Angleterre.
  text: Grande île où César débarque deux fois, et dont Claude entreprend la conquête en 43. Rome l'abandonne au début du Ve siècle.
  related: [Bretons, mur d'Hadrien, Jules César, Claude]

- headword: Hispanie
  originalName: Hispania
  category: place
  minLevel: 3
  child: Le nom romain de l'Espagne et du Portugal réunis.
  text: Nom romain de toute la péninsule Ibérique, riche en métaux et en huile. Sa conquête dure deux siècles et s'achève sous Auguste.
  related: [Bétique, Lusitanie, Auguste]

- headword: Lusitanie
  originalName: Lusitania
  category: place
  minLevel: 4
  child: La province romaine qui couvrait une grande partie du Portugal.
  text: Province de l'ouest de l'Hispanie, qui couvre une grande partie du Portugal actuel. Sa capitale est l'actuelle Mérida.
  related: [Viriathe, Hispanie]

- headword: Bétique
  originalName: Baetica
  category: place
  minLevel: 5
  child: La province des oliviers, devenue l'Andalousie.
  text: Province du sud de l'Hispanie, grande exportatrice d'huile. Sa capitale, Cordoue, est la patrie de Sénèque et de Lucain.
  related: [Hispanie, Sénèque, Lucain]

- headword: Dacie
  originalName: Dacia
  category: place
  minLevel: 4
  child: Le pays riche en or conquis par Trajan, aujourd'hui la Roumanie.
  text: Pays des Carpates, riche en or, conquis par Trajan en 106. Aurélien l'évacue au IIIe siècle.
  related: [Daces, Trajan, Aurélien]

- headword: Pannonie
  originalName: Pannonia
  category: place
  minLevel: 6
  child: La province romaine qui couvrait l'ouest de la Hongrie.
  text: Province du moyen Danube, qui couvre notamment l'ouest de la Hongrie. Ses légions proclament Septime Sévère empereur.
  related: [Danube, Septime Sévère]

- headword: Illyrie
  originalName: Illyricum
  category: place
  minLevel: 6
  child: Le pays de montagnes qui fait face à l'Italie, sur l'Adriatique.
  text: Région de la rive orientale de l'Adriatique, d'abord redoutée pour ses pirates. Elle fournit à Rome des soldats et des empereurs, comme Dioclétien.
  related: [Dioclétien]

- headword: Numidie
  originalName: Numidia
  category: place
  minLevel: 4
  child: Le royaume de Jugurtha, dans l'Algérie actuelle.
  text: Royaume d'Afrique du Nord unifié par Massinissa. César en annexe une grande partie en 46 av. J.-C.
  related: [Numides, Jugurtha, Massinissa, Jules César]

- headword: Maurétanie
  originalName: Mauretania
  category: place
  minLevel: 5
  child: Le royaume antique du nord du Maroc et de l'ouest de l'Algérie.
  text: Royaume de l'ouest de l'Afrique du Nord, gouverné sous Auguste par Juba II. Claude en fait deux provinces.
  related: [Volubilis, Auguste, Claude]

- headword: Afrique proconsulaire
  originalName: Africa proconsularis
  category: place
  minLevel: 5
  child: La riche province de Carthage, autour de la Tunisie actuelle.
  text: Province dont la capitale est Carthage, centrée sur l'actuelle Tunisie. Elle fournit à Rome du blé et de l'huile.
  related: [annone, Carthage]

- headword: Égypte
  originalName: Aegyptus
  category: place
  minLevel: 1
  child: Le pays du Nil, dont le blé nourrit Rome.
  text: Royaume du Nil, annexé en 30 av. J.-C. après la mort de Cléopâtre. Grenier à blé de Rome, il est confié à un préfet.
  related: [Alexandrie, Cléopâtre]

- headword: Judée
  originalName: Judaea
  category: place
  minLevel: 4
  child: Le pays de Jérusalem, au temps des Romains.
  text: Région de Jérusalem, administrée par Rome à partir de l'an 6. Elle se soulève en 66, puis en 132.
  related: [Ponce Pilate, Hérode le Grand, Massada]

- headword: Bithynie
  originalName: Bithynia
  category: place
  minLevel: 6
  child: La province d'Asie Mineure que gouverna Pline le Jeune.
  text: Royaume du nord-ouest de l'Asie Mineure, légué à Rome en 74 av. J.-C. Pline le Jeune en est gouverneur sous Trajan.
  related: [Pline le Jeune, Trajan]

- headword: Mare nostrum
  originalName: Mare nostrum
  category: place
  minLevel: 3
  child: Le nom que les Romains donnent à la Méditerranée.
  text: Nom romain de la Méditerranée, qui signifie « notre mer ». Sous l'Empire, toutes ses rives appartiennent à Rome.

- headword: Trèves
  originalName: Augusta Treverorum
  category: place
  minLevel: 5
  child: La ville romaine d'Allemagne célèbre pour sa Porte noire.
  text: Ville de la Moselle, résidence impériale au IVe siècle. Elle conserve la Porta Nigra et la salle d'audience de Constantin.
  related: [Constantin]

- headword: Constantinople
  originalName: Constantinopolis
  category: place
  minLevel: 3
  child: La nouvelle Rome, qui s'appelle aujourd'hui Istanbul.
  text: Capitale inaugurée en 330 sur le site de Byzance. Elle reste celle de l'Empire d'Orient jusqu'en 1453.
  related: [Constantin, Justinien]

- headword: Alexandrie
  originalName: Alexandria
  category: place
  minLevel: 2
  child: La ville d'Égypte célèbre pour son phare et sa bibliothèque.
  text: Grand port d'Égypte, célèbre pour son phare et sa bibliothèque. Ancienne capitale de Cléopâtre, elle est la deuxième ville de l'Empire.
  related: [Égypte, Cléopâtre]

- headword: Antioche
  originalName: Antiochia
  category: place
  minLevel: 5
  child: La grande capitale de la Syrie romaine.
  text: Capitale de la Syrie romaine, sur l'Oronte. Selon les Actes des Apôtres, les disciples de Jésus y reçoivent le nom de chrétiens.

- headword: Palmyre
  originalName: Palmyra
  category: place
  minLevel: 4
  child: La ville des caravanes, dans le désert de Syrie.
  text: Oasis du désert de Syrie, enrichie par le commerce des caravanes. Sous Zénobie, elle défie Rome.
  related: [Zénobie]

- headword: Leptis Magna
  originalName: Leptis Magna
  category: place
  minLevel: 5
  child: La ville de Libye où est né l'empereur Septime Sévère.
  text: Port d'origine phénicienne, dans l'actuelle Libye. Septime Sévère, qui y est né, le couvre de monuments.
  related: [Septime Sévère]

- headword: Timgad
  originalName: Thamugadi
  category: place
  minLevel: 5
  child: La ville romaine d'Algérie dont les rues forment un damier parfait.
  text: Colonie fondée par Trajan en l'an 100, au pied de l'Aurès. Ses ruines offrent un modèle de plan en damier.
  related: [cardo, decumanus, Trajan]

- headword: Volubilis
  originalName: Volubilis
  category: place
  minLevel: 4
  child: La ville romaine du Maroc, célèbre pour ses mosaïques.
  text: Ville de Maurétanie, près de l'actuelle Meknès. Enrichie par l'huile d'olive, elle conserve un arc et de belles mosaïques.
  related: [Maurétanie]

- headword: Utique
  originalName: Utica
  category: place
  minLevel: 6
  child: La ville d'Afrique où mourut Caton, l'adversaire de César.
  text: Ancienne cité phénicienne, première capitale de la province d'Afrique. Caton s'y donne la mort en 46 av. J.-C.
  related: [Caton d'Utique]

- headword: Hippone
  originalName: Hippo Regius
  category: place
  minLevel: 6
  child: La ville d'Afrique dont saint Augustin fut l'évêque.
  text: Port d'Afrique dont saint Augustin est l'évêque, l'actuelle Annaba. Il y meurt en 430, pendant le siège des Vandales.
  related: [saint Augustin, Vandales]

- headword: Numance
  originalName: Numantia
  category: place
  minLevel: 5
  child: La petite ville d'Espagne qui résista des années aux Romains.
  text: Cité celtibère prise par Scipion Émilien en 133 av. J.-C. Sa résistance a inspiré une tragédie à Cervantès.
  related: [Hispanie, Scipion Émilien]

- headword: Sagonte
  originalName: Saguntum
  category: place
  minLevel: 5
  child: La ville d'Espagne, amie de Rome, qu'Hannibal attaqua.
  text: Ville d'Hispanie alliée de Rome, assiégée par Hannibal en 219 av. J.-C. Sa chute déclenche la deuxième guerre punique.
  related: [guerres puniques, Hispanie, Hannibal]

- headword: Londinium
  originalName: Londinium
  category: place
  minLevel: 3
  child: La ville romaine qui est devenue Londres.
  text: Ville fondée par les Romains sur la Tamise, l'actuelle Londres. Incendiée par Boudicca, elle devient ensuite la capitale de la Bretagne.
  related: [Boudicca, Bretagne]

- headword: Tomes
  originalName: Tomis
  category: place
  minLevel: 5
  child: La ville lointaine où le poète Ovide fut exilé.
  text: Port de la mer Noire où Ovide est relégué en l'an 8. C'est l'actuelle Constanța, en Roumanie.
  related: [Tristes, Ovide]

- headword: Massada
  originalName: Masada
  category: place
  minLevel: 4
  child: La forteresse perchée au-dessus de la mer Morte.
  text: Forteresse qui domine la mer Morte, dernier refuge des révoltés juifs, prise en 73 ou 74. Selon Flavius Josèphe, ses défenseurs préférèrent la mort à la reddition.
  related: [Judée, Flavius Josèphe]

- headword: Rhin
  originalName: Rhenus
  category: place
  minLevel: 3
  child: Le fleuve qui sépare la Gaule de la Germanie.
  text: Fleuve frontière entre la Gaule et la Germanie. César y fait construire un pont en dix jours, en 55 av. J.-C.
  related: [limes, Gaule, Germanie, Jules César]

- headword: Danube
  originalName: Danuvius
  category: place
  minLevel: 3
  child: Le long fleuve qui borde l'Empire jusqu'à la mer Noire.
  text: Fleuve qui borde l'Empire au nord jusqu'à la mer Noire. Trajan y jette un grand pont pour conquérir la Dacie.
  related: [limes, Trajan, Dacie]

- headword: Enfers
  originalName: Inferi
  category: place
  minLevel: 2
  child: Le royaume souterrain où vont tous les morts.
  text: Séjour souterrain de tous les morts, où règnent Pluton et Proserpine. Énée y descend au chant VI de l'Énéide.
  related: [Pluton, Proserpine, Énée, Énéide]

- headword: champs Élysées
  originalName: Elysium
  category: place
  minLevel: 3
  child: Les belles prairies où vivent, après leur mort, les héros et les justes.
  text: Partie des Enfers réservée aux âmes des héros et des justes. Énée y retrouve son père Anchise.
  related: [Enfers, Énée, Anchise]

- headword: Énéide
  originalName: Aeneis
  category: work
  minLevel: 3
  child: Le grand poème qui raconte le voyage d'un prince troyen jusqu'en Italie.
  text: Épopée de Virgile en douze chants, qui conduit un prince troyen jusqu'au Latium. Le poète meurt en 19 av. J.-C. sans y avoir mis la dernière main.
  related: [Énée, Didon, Virgile, Latium]

- headword: Métamorphoses
  originalName: Metamorphoses
  category: work
  minLevel: 3
  child: Le poème où des humains sont changés en arbres, en bêtes ou en étoiles.
  text: Poème d'Ovide en quinze livres, qui enchaîne les récits de transformations. Il va de la naissance du monde à l'apothéose de César.
  related: [Daphné, Narcisse, Ovide, Jules César]

- headword: Guerre des Gaules
  originalName: Commentarii de bello Gallico
  category: work
  minLevel: 3
  child: Le livre où César raconte comment il a vaincu Vercingétorix.
  text: Récit par César de ses campagnes de 58 à 52 av. J.-C., écrit à la troisième personne. Hirtius y ajoute un huitième livre.
  related: [Gaule, siège d'Alésia, Jules César]

- headword: Bucoliques
  originalName: Bucolica
  category: work
  minLevel: 4
  child: Dix poèmes où des bergers chantent à l'ombre des arbres.
  text: Recueil de dix poèmes pastoraux de Virgile, inspirés de Théocrite. Le premier fait dialoguer Tityre et Mélibée.
  related: [Virgile]

- headword: Géorgiques
  originalName: Georgica
  category: work
  minLevel: 4
  child: Le poème qui chante les champs, la vigne, les troupeaux et les abeilles.
  text: Poème de Virgile en quatre chants sur les travaux de la terre. Dédié à Mécène, il s'achève par l'histoire d'Aristée et d'Orphée.
  related: [Virgile, Mécène, Orphée]

- headword: Art d'aimer
  originalName: Ars amatoria
  category: work
  minLevel: 4
  child: Le poème où Ovide donne des conseils pour plaire.
  text: Poème d'Ovide en trois livres, qui enseigne la séduction avec humour. Il fut l'un des motifs de son exil.
  related: [Ovide]

- headword: Héroïdes
  originalName: Heroides
  category: work
  minLevel: 5
  child: Des lettres imaginaires de femmes de la légende à celui qu'elles aiment.
  text: Lettres en vers qu'Ovide prête à des amoureuses de la légende. Pénélope y écrit à Ulysse, Didon à Énée.
  related: [Ovide, Ulysse, Didon, Énée]

- headword: Fastes
  originalName: Fasti
  category: work
  minLevel: 5
  child: Le poème qui explique les fêtes romaines, mois après mois.
  text: Poème d'Ovide sur les fêtes du calendrier et leurs origines. Ses six livres vont de janvier à juin.
  related: [Ovide]

- headword: Tristes
  originalName: Tristia
  category: work
  minLevel: 5
  child: Les poèmes où Ovide, chassé de Rome, dit son chagrin.
  text: Recueil d'élégies en cinq livres, écrit par Ovide au début de son exil. Il y raconte sa dernière nuit à Rome et sa vie à Tomes.
  related: [Ovide, Tomes]

- headword: Odes
  originalName: Carmina
  category: work
  minLevel: 4
  child: Les poèmes où Horace conseille de cueillir le jour.
  text: Recueil lyrique d'Horace, en quatre livres, sur des mètres grecs. Il y chante l'amitié, l'amour, le vin et la fuite du temps.
  related: [Horace]

- headword: Art poétique
  originalName: Ars poetica
  category: work
  minLevel: 5
  child: La lettre en vers où Horace donne des conseils aux écrivains.
  text: Épître d'Horace aux Pisons sur le métier d'écrivain, surtout au théâtre. Boileau s'en est inspiré.
  related: [Horace]

- headword: De la nature
  originalName: De rerum natura
  category: work
  minLevel: 4
  child: Le poème qui explique le monde par les atomes.
  text: Poème de Lucrèce en six livres, qui expose la physique d'Épicure. Tout s'y explique par les atomes et le vide.
  related: [Lucrèce]

- headword: Catilinaires
  originalName: In Catilinam
  category: work
  minLevel: 4
  child: Les quatre discours où Cicéron dénonce un complot.
  text: Quatre discours prononcés par Cicéron, consul, contre une conjuration, en 63 av. J.-C. Le premier s'ouvre par « Quousque tandem ».
  related: [Catilina, Cicéron]

- headword: Verrines
  originalName: In Verrem
  category: work
  minLevel: 5
  child: Les discours de Cicéron contre un gouverneur voleur de statues.
  text: Discours de Cicéron contre un ancien gouverneur de Sicile, en 70 av. J.-C. Les cinq derniers furent publiés sans avoir été prononcés.
  related: [Verrès, Cicéron, Sicile]

- headword: Philippiques
  originalName: Philippicae
  category: work
  minLevel: 5
  child: Les discours contre Antoine qui coûtèrent la vie à Cicéron.
  text: Quatorze discours de Cicéron contre Marc Antoine, en 44 et 43 av. J.-C. Leur titre rend hommage à Démosthène.
  related: [Cicéron, Marc Antoine]

- headword: Tusculanes
  originalName: Tusculanae disputationes
  category: work
  minLevel: 6
  child: Cinq discussions de Cicéron sur la mort, la douleur et le bonheur.
  text: Entretiens philosophiques de Cicéron sur la mort, la douleur, le chagrin et les passions. Le cinquième livre soutient que la vertu suffit au bonheur.
  related: [Tusculum, Cicéron]

- headword: Des devoirs
  originalName: De officiis
  category: work
  minLevel: 5
  child: Le livre où Cicéron explique à son fils comment bien se conduire.
  text: Traité de morale adressé par Cicéron à son fils, en 44 av. J.-C. Il examine l'honnête, l'utile et leurs conflits apparents.
  related: [Cicéron]

- headword: De l'amitié
  originalName: Laelius de amicitia
  category: work
  minLevel: 4
  child: Le livre où Cicéron explique ce qu'est un véritable ami.
  text: Dialogue de Cicéron où Laelius évoque ce qui l'unissait à Scipion Émilien. Un tel lien, dit-il, n'existe qu'entre gens de bien.
  related: [Atticus, Cicéron, Scipion Émilien]

- headword: De la vieillesse
  originalName: Cato Major de senectute
  category: work
  minLevel: 5
  child: Le livre où Cicéron montre qu'on peut être âgé et heureux.
  text: Dialogue de Cicéron où Caton l'Ancien réfute quatre reproches faits au grand âge. Il est dédié à Atticus.
  related: [Cicéron, Caton l'Ancien, Atticus]

- headword: De l'orateur
  originalName: De oratore
  category: work
  minLevel: 6
  child: Le dialogue où Cicéron dit tout ce qu'il faut savoir pour bien parler.
  text: Dialogue de Cicéron sur l'éloquence, en trois livres, écrit en 55 av. J.-C. Il exige de celui qui parle en public une vaste culture.
  related: [Cicéron]

- headword: De la République
  originalName: De re publica
  category: work
  minLevel: 5
  child: Le livre où Cicéron cherche la meilleure façon de gouverner.
  text: Dialogue de Cicéron sur le meilleur régime, qui s'achève par le Songe de Scipion. Une grande partie en fut retrouvée en 1819 sur un palimpseste.
  related: [Scipion Émilien, Macrobe, Cicéron]

- headword: Pour Milon
  originalName: Pro Milone
  category: work
  minLevel: 5
  child: Le discours où Cicéron défend l'homme accusé d'avoir tué Clodius.
  text: Plaidoyer de Cicéron en faveur du meurtrier de Clodius, en 52 av. J.-C. Le texte, récrit après l'échec du procès, plaide la légitime défense.
  related: [Milon, Cicéron, Clodius]

- headword: Lettres à Lucilius
  originalName: Epistulae morales ad Lucilium
  category: work
  minLevel: 4
  child: Les conseils de sagesse que Sénèque envoie à un ami.
  text: Correspondance où Sénèque, à la fin de sa vie, guide un ami vers la sagesse stoïcienne. Il en reste 124 pièces.
  related: [Sénèque]

- headword: De la brièveté de la vie
  originalName: De brevitate vitae
  category: work
  minLevel: 4
  child: Le livre où Sénèque conseille de ne pas gaspiller son temps.
  text: Traité de Sénèque sur le bon usage du temps, adressé à Paulinus. L'existence, dit-il, est assez longue pour qui ne la gaspille pas.
  related: [Sénèque]

- headword: De la clémence
  originalName: De clementia
  category: work
  minLevel: 5
  child: Le livre où Sénèque apprend au jeune Néron à pardonner.
  text: Traité où Sénèque invite le jeune Néron à régner avec douceur. Corneille y a pris le sujet de Cinna.
  related: [Sénèque, Néron]

- headword: Apocoloquintose
  originalName: Apocolocyntosis
  category: work
  minLevel: 6
  child: Le récit moqueur où les dieux refusent d'accueillir l'empereur Claude.
  text: Satire attribuée à Sénèque, qui tourne en ridicule la divinisation de Claude. Son titre se comprend comme « transformation en citrouille ».
  related: [Sénèque, Claude]

- headword: Annales
  originalName: Annales
  category: work
  minLevel: 4
  child: Le livre où Tacite raconte les règnes de Tibère à Néron.
  text: Ouvrage de Tacite qui retrace, année par année, les règnes de Tibère à Néron. Plusieurs livres en sont perdus, dont ceux sur Caligula.
  related: [Tacite, Tibère, Néron, Caligula]

- headword: Histoire romaine
  originalName: Ab Urbe condita
  category: work
  minLevel: 4
  child: L'immense récit de Tite-Live, qui commence avec Énée et Romulus.
  text: Ouvrage de Tite-Live en 142 livres, des origines à 9 av. J.-C. Trente-cinq livres nous sont parvenus.
  related: [Tite-Live]

- headword: Histoire naturelle
  originalName: Naturalis historia
  category: work
  minLevel: 4
  child: L'encyclopédie où Pline décrit les astres, les bêtes, les plantes et les pierres.
  text: Encyclopédie de Pline l'Ancien, en trente-sept livres. Dédiée à Titus, elle traite du ciel, des pays, des êtres vivants, des minéraux et des arts.
  related: [Pline l'Ancien, Titus]

- headword: Vies des douze Césars
  originalName: De vita Caesarum
  category: work
  minLevel: 4
  child: Le livre où Suétone fait le portrait des premiers maîtres de l'Empire.
  text: Recueil de biographies de Suétone, de César à Domitien. Il mêle documents d'archives, portraits et rumeurs.
  related: [Suétone, Jules César, Domitien]

- headword: Satiricon
  originalName: Satyrica
  category: work
  minLevel: 4
  child: Le roman où l'ancien esclave Trimalcion offre un festin extravagant.
  text: Roman de Pétrone, mêlé de prose et de vers, conservé par fragments. Son épisode le plus célèbre est le festin de Trimalcion.
  related: [Pétrone]

- headword: Âne d'or
  originalName: Asinus aureus
  category: work
  minLevel: 4
  child: Le roman où Lucius, trop curieux de magie, est changé en bête.
  text: Roman d'Apulée dont le héros, Lucius, changé en bête de somme, est sauvé par Isis. Il contient le conte de Cupidon et Psyché.
  related: [Apulée, Isis, Cupidon, Psyché]

- headword: Aululaire
  originalName: Aulularia
  category: work
  minLevel: 3
  child: La comédie du vieil avare qui cache une marmite pleine d'or.
  text: Comédie de Plaute où le vieil Euclion tremble pour sa marmite d'or. Molière en a tiré L'Avare.
  related: [Plaute]

- headword: Amphitryon
  originalName: Amphitruo
  category: work
  minLevel: 4
  child: La comédie où Jupiter prend l'apparence d'un général.
  text: Comédie de Plaute où Jupiter prend les traits du mari d'Alcmène, et Mercure ceux de l'esclave Sosie. Molière l'a imitée.
  related: [Plaute, Jupiter, Mercure]

- headword: Soldat fanfaron
  originalName: Miles gloriosus
  category: work
  minLevel: 4
  child: La comédie d'un militaire vantard, trompé par un esclave rusé.
  text: Comédie de Plaute où l'esclave Palestrion berne un militaire vantard. Ce personnage est l'ancêtre de Matamore.
  related: [Plaute]

- headword: Ménechmes
  originalName: Menaechmi
  category: work
  minLevel: 5
  child: La comédie de deux jumeaux que tout le monde confond.
  text: Comédie de Plaute fondée sur la confusion entre deux jumeaux séparés dans l'enfance. Shakespeare en a tiré La Comédie des erreurs.
  related: [Plaute]

- headword: Adelphes
  originalName: Adelphoe
  category: work
  minLevel: 5
  child: La comédie où deux frères élèvent chacun un garçon, l'un sévèrement, l'autre doucement.
  text: Comédie de Térence qui oppose une éducation sévère à une éducation indulgente. Jouée en 160 av. J.-C., elle a inspiré L'École des maris.
  related: [Térence]

- headword: Institution oratoire
  originalName: Institutio oratoria
  category: work
  minLevel: 6
  child: Le manuel de Quintilien pour apprendre, dès l'enfance, à bien parler.
  text: Traité de Quintilien, en douze livres, sur la formation à l'éloquence depuis l'enfance. Le dixième passe en revue les auteurs grecs et latins.
  related: [Quintilien]

- headword: De l'architecture
  originalName: De architectura
  category: work
  minLevel: 5
  child: Le livre où Vitruve explique comment construire.
  text: Traité de Vitruve, en dix livres, sur l'art de bâtir et les machines. Il demande à tout édifice solidité, utilité et beauté.
  related: [Vitruve]

- headword: Confessions
  originalName: Confessiones
  category: work
  minLevel: 4
  child: Le livre où Augustin raconte sa vie en parlant à Dieu.
  text: Ouvrage où saint Augustin raconte à Dieu sa jeunesse et sa conversion. Écrit vers 400, il médite aussi sur la mémoire et le temps.
  related: [saint Augustin]

- headword: Cité de Dieu
  originalName: De civitate Dei
  category: work
  minLevel: 6
  child: Le grand livre qu'Augustin écrit après le pillage de Rome.
  text: Ouvrage de saint Augustin en vingt-deux livres, entrepris après le sac de 410. Il répond aux païens, qui en rendaient les chrétiens responsables.
  related: [Alaric, saint Augustin]

- headword: Vulgate
  category: work
  minLevel: 4
  child: La Bible traduite en latin.
  text: Version latine de la Bible, due pour l'essentiel à saint Jérôme. Elle devient le texte de référence de l'Église d'Occident.
  related: [saint Jérôme]

- headword: Nuits attiques
  originalName: Noctes Atticae
  category: work
  minLevel: 6
  child: Les notes de lecture qu'Aulu-Gelle commença pendant ses soirées en Grèce.
  text: Recueil de notes érudites d'Aulu-Gelle, en vingt livres. On y lit l'histoire d'Androclès et du lion.
  related: [Aulu-Gelle]

- headword: Thébaïde
  originalName: Thebais
  category: work
  minLevel: 6
  child: Le poème où les deux fils d'Œdipe se battent pour un trône.
  text: Épopée de Stace, en douze chants, sur la lutte d'Étéocle et de Polynice. Elle fut très lue au Moyen Âge.
  related: [Stace]

- headword: Res gestae
  originalName: Res gestae divi Augusti
  category: work
  minLevel: 5
  child: Le texte où Auguste fait la liste de tout ce qu'il a accompli.
  text: Bilan de son règne rédigé par Auguste pour être gravé devant son tombeau. On le connaît surtout par une copie trouvée à Ankara.
  related: [mausolée d'Auguste, Auguste]

- headword: Histoire Auguste
  category: work
  minLevel: 6
  child: Des vies d'empereurs pleines d'inventions, signées de six faux noms.
  text: Recueil de biographies impériales qui commence avec Hadrien et mêle faits et inventions. Donné pour l'œuvre de six auteurs, il est sans doute d'un seul.
  related: [Hadrien]

- headword: Consolation de Philosophie
  originalName: De consolatione philosophiae
  category: work
  minLevel: 6
  child: Le livre où une dame très sage rend visite à un prisonnier.
  text: Dialogue en prose et en vers écrit par Boèce dans sa prison. Il a popularisé l'image de la roue de la Fortune.
  related: [Boèce, Fortune]

- headword: Panégyrique de Trajan
  originalName: Panegyricus
  category: work
  minLevel: 7
  child: Le long discours où Pline le Jeune remercie et félicite l'empereur.
  text: Éloge de l'empereur prononcé par Pline le Jeune, devenu consul en l'an 100. Il oppose le bon prince au tyran Domitien.
  related: [Trajan, Pline le Jeune, Domitien]

- headword: table de Peutinger
  category: work
  minLevel: 4
  child: La très longue carte des routes de l'Empire romain.
  text: Copie médiévale d'une carte des routes du monde romain. Longue de près de sept mètres, elle est conservée à Vienne, en Autriche.
  related: [voie romaine]

- headword: Table claudienne
  category: work
  minLevel: 5
  child: La plaque de bronze où un empereur parle en faveur des Gaulois.
  text: Plaque de bronze trouvée à Lyon, qui porte un discours impérial de 48. Claude y demande que des notables gaulois puissent entrer au Sénat.
  related: [Lugdunum, Claude, Sénat]

- headword: Digeste
  originalName: Digesta
  category: work
  minLevel: 6
  child: L'énorme recueil des avis des spécialistes romains du droit.
  text: Recueil d'extraits des juristes romains, en cinquante livres, publié en 533 sur ordre de Justinien. Il a nourri le droit de l'Europe moderne.
  related: [Ulpien, Justinien]

- headword: Pharsale
  originalName: Bellum civile
  category: work
  minLevel: 5
  child: Le poème qui raconte la guerre entre César et Pompée.
  text: Épopée inachevée de Lucain sur la guerre civile entre César et Pompée. Les dieux n'y interviennent pas dans l'action.
  related: [bataille de Pharsale, Lucain, Jules César, Pompée]
