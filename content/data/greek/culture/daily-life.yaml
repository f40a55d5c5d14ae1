- headword: agora
  originalName: ἀγορά
  category: dailyLife
  minLevel: 2
  child: La grande place où les Grecs font leur marché et discutent.
  text: Place publique, centre politique et commercial de la cité. Chez Homère, le mot désigne surtout l'assemblée.
  related: [cité, portique, Homère]
  words: [ἀγορά]
- headword: gymnase
  originalName: γυμνάσιον
  category: dailyLife
  minLevel: 2
  child: Le grand terrain, avec pistes et jardins, où les Grecs s'entraînent.
  text: Vaste établissement public, doté de pistes, où l'on s'exerçait nu. C'était aussi un lieu de conversation et d'enseignement.
  related: [palestre]
  words: [γυμνάσιον, γυμνός]
- headword: palestre
  originalName: παλαίστρα
  category: dailyLife
  minLevel: 3
  child: La cour de sable où les garçons apprennent la lutte.
  text: École de lutte, formée d'une cour sablée entourée de colonnades. Les garçons s'y exerçaient sous la direction du pédotribe.
  related: [gymnase]
  words: [παλαίστρα]
- headword: stade
  originalName: στάδιον
  category: dailyLife
  minLevel: 1
  child: La longue piste droite où les athlètes font la course à pied.
  text: Piste de course à pied, longue de six cents pieds, soit environ 192 mètres à Olympie. Le mot désigne aussi cette distance et l'épreuve de vitesse.
  related: [Jeux olympiques, Olympie]
  words: [στάδιον]
- headword: hippodrome
  originalName: ἱππόδρομος
  category: dailyLife
  minLevel: 2
  child: Le terrain où ont lieu les courses de chevaux et de chars.
  text: Terrain réservé aux courses de chevaux et de chars. La victoire revenait au propriétaire de l'attelage, non au cocher.
  words: [ἱππόδρομος, ἵππος, δρόμος]
- headword: théâtre
  originalName: θέατρον
  category: dailyLife
  minLevel: 1
  child: Le lieu en plein air où l'on regarde des pièces depuis des gradins.
  text: Édifice de spectacle à ciel ouvert, aux gradins en arc de cercle adossés à une colline. Son nom signifie « lieu d'où l'on regarde ».
  related: [orchestra, skènè, Épidaure]
  words: [θέατρον]
- headword: orchestra
  originalName: ὀρχήστρα
  category: dailyLife
  minLevel: 3
  child: La piste ronde où le chœur danse, au pied des gradins.
  text: Aire souvent circulaire où évolue le chœur, au pied des gradins. Son nom vient du verbe « danser ».
  related: [théâtre, chœur]
  words: [ὀρχήστρα]
- headword: skènè
  originalName: σκηνή
  category: dailyLife
  minLevel: 4
  child: Le bâtiment où les acteurs changent de costume.
  text: Bâtiment qui sert aux acteurs de coulisses et de décor. C'était à l'origine une simple tente ou baraque.
  related: [théâtre]
  words: [σκηνή]
- headword: masque de théâtre
  originalName: πρόσωπον
  category: dailyLife
  minLevel: 2
  child: Le faux visage que porte un acteur grec.
  text: Faux visage de toile stuquée, porté par les acteurs et le chœur. Il permettait à un même homme de tenir plusieurs rôles, y compris féminins.
  related: [théâtre, chœur]
  words: [πρόσωπον]
- headword: cothurne
  originalName: κόθορνος
  category: dailyLife
  minLevel: 4
  child: La chaussure montante des acteurs de tragédie.
  text: Chaussure montante des acteurs tragiques. D'abord souple, elle ne reçut une semelle épaisse qu'après l'époque classique.
  related: [tragédie]
- headword: coryphée
  originalName: κορυφαῖος
  category: dailyLife
  minLevel: 4
  child: Le chef du groupe qui chante et danse au théâtre.
  text: Chef du chœur, au théâtre. Il dialogue avec les acteurs au nom de tout le groupe.
  related: [chœur, théâtre]
  words: [κορυφαῖος, κορυφή]
- headword: aède
  originalName: ἀοιδός
  category: dailyLife
  minLevel: 3
  child: Le poète qui invente et chante les exploits des héros en musique.
  text: Poète qui compose et chante des récits épiques en s'accompagnant de la phorminx. L'Odyssée en montre deux à l'œuvre, Phémios et Démodocos.
  related: [rhapsode, Odyssée, Démodocos]
  words: [ἀοιδός]
- headword: rhapsode
  originalName: ῥαψῳδός
  category: dailyLife
  minLevel: 4
  child: L'artiste qui va de ville en ville réciter les poèmes d'Homère.
  text: Récitant itinérant qui déclame les épopées, un bâton à la main. Des concours l'opposaient à ses rivaux, notamment aux Panathénées.
  related: [aède, Panathénées, Homère]
  words: [ῥαψῳδός]
- headword: lyre
  originalName: λύρα
  category: dailyLife
  minLevel: 1
  child: Le petit instrument à cordes fait d'une carapace de tortue.
  text: Instrument à cordes dont la caisse est une carapace de tortue. Hermès l'aurait inventé, puis offert à Apollon.
  related: [cithare, Hermès, Apollon]
  words: [λύρα]
- headword: cithare
  originalName: κιθάρα
  category: dailyLife
  minLevel: 3
  child: Le grand instrument à cordes, en bois, des musiciens de métier.
  text: Instrument à cordes à grande caisse de bois, propre aux musiciens professionnels. On en jouait debout, avec un plectre.
  related: [lyre, Apollon]
  words: [κιθάρα]
- headword: aulos
  originalName: αὐλός
  category: dailyLife
  minLevel: 3
  child: L'instrument à deux tuyaux dans lesquels on souffle en même temps.
  text: Instrument à vent muni d'anches, formé le plus souvent de deux tuyaux. Plus proche du hautbois que de la flûte, il accompagnait banquets, sacrifices et chœurs.
  related: [Marsyas]
  words: [αὐλός]
- headword: syrinx
  originalName: σῦριγξ
  category: dailyLife
  minLevel: 3
  child: La flûte des bergers, faite de plusieurs roseaux attachés.
  text: Flûte des bergers, faite de roseaux assemblés à la cire. Elle porte le nom d'une nymphe changée en roseaux pour échapper à Pan.
  otherNames: [flûte de Pan]
  related: [nymphe, Pan]
  words: [σῦριγξ]
- headword: chiton
  originalName: χιτών
  category: dailyLife
  minLevel: 3
  child: La tunique légère que portent les hommes comme les femmes.
  text: Tunique cousue, souvent de lin, portée à même le corps par les deux sexes. Courte ou longue, elle se serre d'une ceinture.
  related: [himation]
  words: [χιτών]
- headword: péplos
  originalName: πέπλος
  category: dailyLife
  minLevel: 3
  child: La robe de laine des femmes, attachée aux épaules par des épingles.
  text: Robe féminine faite d'un rectangle de laine agrafé aux épaules. On en offrait une à Athéna lors des Panathénées.
  related: [Athéna, Panathénées]
  words: [πέπλος]
- headword: himation
  originalName: ἱμάτιον
  category: dailyLife
  minLevel: 3
  child: Le grand manteau que l'on enroule autour de son corps.
  text: Grand manteau rectangulaire, drapé sans agrafe. Il se porte seul ou par-dessus le chiton.
  related: [chiton]
  words: [ἱμάτιον]
- headword: chlamyde
  originalName: χλαμύς
  category: dailyLife
  minLevel: 4
  child: La cape courte des cavaliers et des soldats.
  text: Manteau court agrafé sur l'épaule. C'est le vêtement des cavaliers, des éphèbes et des voyageurs.
  related: [pétase]
  words: [χλαμύς]
- headword: pétase
  originalName: πέτασος
  category: dailyLife
  minLevel: 4
  child: Le chapeau à large bord des voyageurs.
  text: Chapeau à large bord, porté par les voyageurs. Celui d'Hermès est parfois ailé.
  related: [Hermès]
  words: [πέτασος]
- headword: gynécée
  originalName: γυναικωνῖτις
  category: dailyLife
  minLevel: 3
  child: La partie de la maison où vivent les femmes et les petits enfants.
  text: Partie de la maison réservée aux femmes. Elles y filaient, tissaient et élevaient les jeunes enfants.
  related: [andrôn]
  words: [γυναικωνῖτις, γυνή]
- headword: andrôn
  originalName: ἀνδρών
  category: dailyLife
  minLevel: 4
  child: La salle où le maître de maison reçoit ses amis à dîner.
  text: Pièce de la maison où les hommes se réunissent pour banqueter. Des lits y sont rangés le long des murs.
  related: [symposion, gynécée]
  words: [ἀνδρών, ἀνήρ]
- headword: oikos
  originalName: οἶκος
  category: dailyLife
  minLevel: 4
  child: La maison avec toute la famille, ses serviteurs et ses terres.
  text: Maisonnée comprenant la famille, les esclaves et les biens. L'art de la gérer a donné son nom à l'économie.
  related: [Économique]
  words: [οἶκος]
- headword: symposion
  originalName: συμπόσιον
  category: dailyLife
  minLevel: 3
  child: La fin du banquet, où les invités allongés boivent, chantent et discutent.
  text: Seconde partie du banquet, où les convives boivent ensemble. Allongés et couronnés, ils chantent, jouent et conversent.
  related: [cratère, cottabe, Le Banquet]
  words: [συμπόσιον]
- headword: amphore
  originalName: ἀμφορεύς
  category: dailyLife
  minLevel: 1
  child: Le vase à deux poignées qui sert à transporter l'huile ou le vin.
  text: Vase à deux anses verticales, servant à transporter et à conserver le vin ou l'huile. Son nom signifie « que l'on porte des deux côtés ».
  words: [ἀμφορεύς]
- headword: cratère
  originalName: κρατήρ
  category: dailyLife
  minLevel: 3
  child: Le grand vase où l'on mélange le vin et l'eau.
  text: Grand vase à large ouverture, où l'on mêle le vin et l'eau. Boire le vin pur passait pour une habitude barbare.
  related: [symposion, cratère de Vix]
  words: [κρατήρ]
- headword: hydrie
  originalName: ὑδρία
  category: dailyLife
  minLevel: 4
  child: Le vase à trois poignées pour aller chercher l'eau à la fontaine.
  text: Vase à eau muni de trois anses. Deux servent à le soulever, la troisième à verser.
  words: [ὑδρία, ὕδωρ]
- headword: kylix
  originalName: κύλιξ
  category: dailyLife
  minLevel: 4
  child: La coupe large et plate dans laquelle on boit au banquet.
  text: Coupe à boire large et peu profonde, à pied et à deux anses horizontales. Son médaillon peint apparaissait à mesure qu'on la vidait.
  related: [symposion]
  words: [κύλιξ]
- headword: lécythe
  originalName: λήκυθος
  category: dailyLife
  minLevel: 4
  child: Le flacon d'huile parfumée que l'on dépose sur les tombes.
  text: Flacon élancé, à col étroit, destiné à l'huile parfumée. À Athènes, les modèles à fond blanc étaient offerts aux morts.
  related: [Athènes]
  words: [λήκυθος]
- headword: pithos
  originalName: πίθος
  category: dailyLife
  minLevel: 4
  child: L'énorme jarre où l'on garde les provisions.
  text: Très grande jarre à provisions, souvent à demi enterrée. La « boîte » de Pandore et le « tonneau » de Diogène de Sinope étaient de telles jarres.
  related: [Pandore, Diogène de Sinope]
  words: [πίθος]
- headword: figures noires
  category: dailyLife
  minLevel: 3
  child: Le décor de vase où les personnages sont sombres sur un fond orangé.
  text: Technique de céramique où des silhouettes sombres, aux détails incisés, se détachent sur l'argile. Elle naquit à Corinthe vers 700 av. J.-C. L'appellation est moderne.
  related: [Exékias, figures rouges, Corinthe]
- headword: figures rouges
  category: dailyLife
  minLevel: 3
  child: Le décor de vase où les personnages sont orangés sur un fond sombre.
  text: Technique de céramique où les personnages gardent la couleur de l'argile sur un fond sombre. Elle fut inventée à Athènes vers 530 av. J.-C. L'appellation est moderne.
  related: [figures noires, Athènes]
- headword: drachme
  originalName: δραχμή
  category: dailyLife
  minLevel: 3
  child: La principale pièce d'argent des Grecs, qui vaut six oboles.
  text: Unité monétaire d'argent valant six oboles. À Athènes, à la fin du Ve siècle av. J.-C., c'était le salaire quotidien d'un ouvrier qualifié.
  related: [obole, talent, Athènes]
  words: [δραχμή]
- headword: obole
  originalName: ὀβολός
  category: dailyLife
  minLevel: 3
  child: La petite pièce que les morts donnent au passeur Charon.
  text: Petite monnaie valant le sixième d'une drachme. On en plaçait parfois une dans la bouche des morts pour payer Charon.
  related: [drachme, Charon]
  words: [ὀβολός]
- headword: talent
  originalName: τάλαντον
  category: dailyLife
  minLevel: 4
  child: "Une énorme somme : environ vingt-six kilos d'argent."
  text: Unité de poids et de compte valant six mille drachmes. À Athènes, elle représentait environ vingt-six kilos d'argent.
  related: [drachme, Athènes]
  words: [τάλαντον]
- headword: trière
  originalName: τριήρης
  category: dailyLife
  minLevel: 2
  child: Le bateau de guerre à trois étages de rameurs.
  text: Navire de guerre à trois rangs de rameurs, armé d'un éperon de bronze. Mû par cent soixante-dix hommes, il fit la puissance d'Athènes.
  otherNames: [trirème]
  related: [bataille de Salamine, triérarchie, Athènes]
  words: [τριήρης]
- headword: clepsydre
  originalName: κλεψύδρα
  category: dailyLife
  minLevel: 2
  child: L'horloge qui mesure le temps avec de l'eau qui coule.
  text: Horloge à eau, faite d'un vase percé. Elle limitait le temps de parole dans les tribunaux d'Athènes.
  related: [Héliée, Athènes]
  words: [κλεψύδρα, ὕδωρ]
- headword: pédagogue
  originalName: παιδαγωγός
  category: dailyLife
  minLevel: 3
  child: L'esclave qui accompagne un enfant à l'école.
  text: Esclave chargé de conduire l'enfant chez ses maîtres. Il surveillait sa conduite et lui apprenait les bonnes manières.
  words: [παιδαγωγός, παῖς, ἄγω]
- headword: papyrus
  originalName: πάπυρος
  category: dailyLife
  minLevel: 2
  child: La feuille pour écrire, fabriquée avec une plante d'Égypte.
  text: Support d'écriture tiré de la tige d'une plante du Nil. Les feuilles, collées bout à bout, formaient des rouleaux.
  related: [bibliothèque d'Alexandrie]
  words: [πάπυρος, βιβλίον]
- headword: linéaire B
  category: dailyLife
  minLevel: 4
  child: La plus vieille écriture du grec, tracée sur des tablettes d'argile.
  text: Écriture syllabique des palais mycéniens, la plus ancienne qui note du grec. Michael Ventris la déchiffra en 1952. L'appellation est moderne.
  related: [Mycéniens, Michael Ventris]
- headword: pentathlon
  originalName: πένταθλον
  category: dailyLife
  minLevel: 2
  child: Le concours sportif qui réunit cinq épreuves.
  text: Concours réunissant course, saut en longueur, disque, javelot et lutte. Il serait entré aux Jeux olympiques en 708 av. J.-C.
  related: [Jeux olympiques]
  words: [πέντε]
- headword: pancrace
  originalName: παγκράτιον
  category: dailyLife
  minLevel: 3
  child: Le sport de combat où presque tous les coups sont permis.
  text: Sport de combat mêlant prises de lutte et coups de toute sorte. Il était seulement interdit de mordre et de s'en prendre aux yeux.
  related: [pugilat, Jeux olympiques]
  words: [παγκράτιον]
- headword: pugilat
  originalName: πυγμή
  category: dailyLife
  minLevel: 3
  child: La boxe des Grecs, avec des lanières de cuir autour des mains.
  text: Combat aux poings, les mains entourées de lanières de cuir. Il durait, sans reprises, jusqu'à l'abandon ou la mise hors de combat.
  related: [pancrace, Jeux olympiques]
  words: [πυγμή]
- headword: osselets
  originalName: ἀστράγαλοι
  category: dailyLife
  minLevel: 2
  child: Le jeu où l'on lance et rattrape de petits os de mouton.
  text: Jeu d'adresse ou de hasard utilisant de petits os de la patte du mouton. Leurs quatre faces avaient chacune une valeur.
- headword: ordre dorique
  category: dailyLife
  minLevel: 3
  child: Le style de colonne le plus simple, comme autour du Parthénon.
  text: Style d'architecture aux colonnes sans base et au chapiteau sans ornement. Sa frise fait alterner triglyphes et métopes, comme au Parthénon.
  related: [ordre ionique, ordre corinthien, triglyphe, métope, Parthénon]
- headword: ordre ionique
  category: dailyLife
  minLevel: 3
  child: Le style de colonne dont le sommet s'enroule en deux spirales.
  text: Style d'architecture aux colonnes élancées et au chapiteau à deux volutes. L'Érechthéion en offre un modèle.
  related: [ordre dorique, ordre corinthien, Érechthéion]
- headword: ordre corinthien
  category: dailyLife
  minLevel: 3
  child: Le style de colonne dont le sommet est décoré de feuilles.
  text: Style d'architecture au chapiteau orné de feuilles d'acanthe. Apparu à la fin du Ve siècle av. J.-C., il eut la faveur des Romains.
  related: [ordre dorique, ordre ionique]
- headword: cariatide
  originalName: Καρυᾶτις
  category: dailyLife
  minLevel: 3
  child: Une statue de femme qui sert de colonne.
  text: Statue de femme tenant lieu de colonne. Six d'entre elles soutiennent un porche de l'Érechthéion.
  otherNames: [caryatide]
  related: [Érechthéion]
- headword: fronton
  originalName: ἀέτωμα
  category: dailyLife
  minLevel: 3
  child: Le grand triangle décoré, en haut de la façade d'un temple.
  text: Espace triangulaire qui couronne la façade d'un temple. Il abrite souvent des sculptures, autrefois peintes.
  related: [Parthénon]
- headword: métope
  originalName: μετόπη
  category: dailyLife
  minLevel: 4
  child: Une plaque carrée, souvent sculptée d'une scène, au-dessus des colonnes d'un temple.
  text: Panneau presque carré de la frise dorique, souvent orné d'une scène sculptée. Le Parthénon en comptait quatre-vingt-douze.
  related: [triglyphe, ordre dorique, Parthénon]
  words: [μετόπη]
- headword: kouros
  category: dailyLife
  minLevel: 4
  child: Une très ancienne statue de jeune homme, debout et bien droit.
  text: Statue archaïque de jeune homme nu, debout, le pied gauche en avant. Elle servait d'offrande ou marquait une tombe.
  related: [korè]
  words: [κοῦρος]
- headword: korè
  category: dailyLife
  minLevel: 4
  child: Une très ancienne statue de jeune fille souriante, offerte aux dieux.
  text: Statue archaïque de jeune fille drapée, qui tend souvent une offrande. Celles de l'Acropole gardent des traces de couleur.
  related: [kouros, Acropole]
  words: [κόρη]
- headword: portique
  originalName: στοά
  category: dailyLife
  minLevel: 3
  child: Une longue galerie à colonnes où l'on se promène à l'ombre.
  text: Galerie couverte, ouverte d'un côté par une colonnade. On s'y abritait pour commercer ou discuter ; le stoïcisme lui doit son nom.
  otherNames: [stoa]
  related: [agora, stoïcisme]
  words: [στοά]
- headword: caducée
  originalName: κηρύκειον
  category: dailyLife
  minLevel: 2
  child: Le bâton d'Hermès, entouré de deux serpents.
  text: Baguette d'Hermès et des hérauts, où s'enlacent deux serpents. On la confond souvent avec le bâton d'Asclépios, qui n'en porte qu'un.
  related: [Hermès, Asclépios]
  words: [κῆρυξ]
- headword: égide
  originalName: αἰγίς
  category: dailyLife
  minLevel: 3
  child: La peau de chèvre magique qui protège Zeus et Athéna.
  text: Peau de chèvre qui sert d'arme protectrice à Zeus et à Athéna. Bordée de serpents, elle porte la tête de Méduse.
  related: [Zeus, Athéna, Méduse]
  words: [αἰγίς]
- headword: thyrse
  originalName: θύρσος
  category: dailyLife
  minLevel: 4
  child: Le bâton de Dionysos, orné de lierre et d'une pomme de pin.
  text: Bâton orné de lierre ou d'une pomme de pin, attribut de Dionysos. Les ménades le brandissent en dansant.
  related: [Dionysos]
  words: [θύρσος]
- headword: ambroisie
  originalName: ἀμβροσία
  category: dailyLife
  minLevel: 2
  child: La nourriture des dieux, qui empêche de mourir.
  text: Nourriture des dieux, qui entretient leur immortalité. Elle accompagne le nectar, leur boisson.
  related: [Olympe]
  words: [ἀμβροσία]
- headword: sarisse
  originalName: σάρισα
  category: dailyLife
  minLevel: 4
  child: La très longue lance des soldats d'Alexandre.
  text: Pique de la phalange macédonienne, longue de cinq mètres environ. Elle se tenait à deux mains.
  related: [Philippe II de Macédoine, phalange]
  words: [σάρισα]
- headword: cnémide
  originalName: κνημίς
  category: dailyLife
  minLevel: 4
  child: La plaque de bronze qui protège la jambe du soldat.
  text: Jambière de bronze qui couvre le tibia, du genou à la cheville. Elle fait partie de l'équipement de l'hoplite.
  related: [hoplite]
  words: [κνημίς]
- headword: œnochoé
  originalName: οἰνοχόη
  category: dailyLife
  minLevel: 5
  child: La cruche qui sert à verser le vin.
  text: Cruche à une anse, servant à verser le vin dans les coupes. Son embouchure est souvent en forme de trèfle.
  related: [symposion]
  words: [οἰνοχόη, οἶνος]
- headword: canthare
  originalName: κάνθαρος
  category: dailyLife
  minLevel: 5
  child: La coupe profonde de Dionysos, avec deux hautes poignées.
  text: Vase à boire profond, à deux hautes anses verticales. C'est un attribut de Dionysos.
  related: [Dionysos]
- headword: rhyton
  originalName: ῥυτόν
  category: dailyLife
  minLevel: 5
  child: Un vase à boire en forme de corne ou de tête d'animal.
  text: Vase en forme de corne ou de tête d'animal. Souvent percé à sa pointe, il servait à boire ou à faire une libation.
  related: [libation]
- headword: trépied
  originalName: τρίπους
  category: dailyLife
  minLevel: 4
  child: Le chaudron de bronze à trois pattes, offert aux dieux ou aux vainqueurs.
  text: Support de bronze à trois montants, portant un chaudron. Prix de concours et offrande prestigieuse, il servait aussi de siège à la Pythie.
  related: [Pythie]
  words: [τρίπους]
- headword: cottabe
  originalName: κότταβος
  category: dailyLife
  minLevel: 5
  child: Le jeu où l'on lance ses dernières gouttes de vin sur une cible.
  text: Jeu de banquet consistant à projeter le fond de sa coupe sur une cible. Il passait pour venir de Sicile.
  related: [symposion, kylix]
  words: [κότταβος]
- headword: naos
  originalName: ναός
  category: dailyLife
  minLevel: 4
  child: La salle du temple où se trouve la statue du dieu.
  text: Salle centrale du temple, qui abrite la statue du dieu. Les sacrifices se faisaient dehors, sur l'autel.
  words: [ναός]
- headword: tholos
  originalName: θόλος
  category: dailyLife
  minLevel: 5
  child: Un bâtiment tout rond, souvent entouré de colonnes.
  text: Édifice de plan circulaire, comme ceux de Delphes et d'Épidaure. Celui de l'agora d'Athènes abritait les repas des prytanes.
  related: [Delphes, Épidaure, agora, Athènes]
  words: [θόλος]
- headword: triglyphe
  originalName: τρίγλυφος
  category: dailyLife
  minLevel: 5
  child: Le bloc rayé de haut en bas qui revient régulièrement au-dessus des colonnes.
  text: Élément de la frise dorique, creusé de rainures verticales. Il alterne avec la métope.
  related: [ordre dorique, métope]
  words: [τρίγλυφος]
- headword: statère
  originalName: στατήρ
  category: dailyLife
  minLevel: 5
  child: Une grosse pièce qui, en or, vaut vingt drachmes.
  text: Pièce de référence de nombreux monnayages, en or, en électrum ou en argent. En or, elle valait environ vingt drachmes.
  related: [drachme]
  words: [στατήρ]
- headword: parabase
  originalName: παράβασις
  category: dailyLife
  minLevel: 6
  child: Le moment d'une comédie où le chœur parle directement aux spectateurs.
  text: Partie de la comédie ancienne où le chœur s'adresse au public au nom du poète. Aristophane y défend son art et conseille la cité.
  related: [comédie, chœur, Aristophane]
  words: [παράβασις]
- headword: stasimon
  originalName: στάσιμον
  category: dailyLife
  minLevel: 6
  child: Le chant du chœur entre deux parties d'une tragédie.
  text: Chant que le chœur tragique exécute entre deux épisodes. Il se distingue de la parodos, le chant d'entrée.
  related: [chœur, tragédie]
- headword: boustrophédon
  originalName: βουστροφηδόν
  category: dailyLife
  minLevel: 4
  child: Une façon d'écrire en changeant de sens à chaque ligne.
  text: Manière d'écrire alternativement de gauche à droite et de droite à gauche. Son nom évoque le bœuf qui tourne au bout du sillon.
  words: [βουστροφηδόν, βοῦς, στρέφω]
