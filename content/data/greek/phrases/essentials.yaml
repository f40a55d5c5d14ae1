- headword: γνῶθι σεαυτόν
  minLevel: 2
  literalMeaning: connais-toi toi-même
  child: Apprends à savoir qui tu es, avec tes forces et tes faiblesses.
  text: Invite à reconnaître ses limites de mortel, puis, avec Socrate, à examiner son âme.
  origin: Maxime inscrite au temple d'Apollon à Delphes, commentée par Xénophon (Mémorables, 4.2.24).
  words: [γιγνώσκω]
- headword: μηδὲν ἄγαν
  minLevel: 1
  literalMeaning: rien de trop
  child: Il ne faut pas exagérer, même avec les bonnes choses.
  text: Recommande la mesure en tout, par opposition à la démesure qui perd les hommes.
  origin: Maxime de Delphes attribuée aux Sept Sages, citée par Aristote (Rhétorique, 2.21.13).
  words: [μηδείς, ἄγαν]
- headword: εὕρηκα
  minLevel: 1
  literalMeaning: j'ai trouvé
  child: Le cri de joie de celui qui trouve enfin la solution.
  text: Salue une découverte soudaine ; le français en a fait « eurêka ».
  origin: Mot prêté par Vitruve à Archimède, qui aurait compris dans son bain comment vérifier l'or d'une couronne.
  words: [εὑρίσκω]
- headword: πάντα ῥεῖ
  minLevel: 2
  literalMeaning: tout coule
  child: Tout change sans arrêt, comme l'eau d'une rivière.
  text: Exprime l'idée que rien ne demeure et que le monde est en perpétuel devenir.
  origin: Formule qui résume la pensée d'Héraclite, mais ne figure pas dans ses fragments conservés.
  words: [πᾶς, ῥέω]
- headword: μολὼν λαβέ
  minLevel: 2
  literalMeaning: viens les prendre
  child: La réponse d'un roi courageux à qui l'on demandait de rendre ses armes.
  text: Défi lancé par celui qui refuse de se rendre à plus fort que lui.
  origin: Réponse de Léonidas à Xerxès, qui réclamait ses armes aux Thermopyles, selon Plutarque.
  words: [λαμβάνω]
- headword: θάλαττα θάλαττα
  minLevel: 1
  literalMeaning: la mer, la mer
  child: Le cri de soldats perdus qui comprennent qu'ils vont enfin rentrer chez eux.
  text: Cri de délivrance à la vue du but, après une longue épreuve.
  origin: Cri des Dix-Mille apercevant la mer Noire (Xénophon, Anabase, 4.7.24).
  words: [θάλασσα]
- headword: καλὸς κἀγαθός
  minLevel: 3
  literalMeaning: beau et bon
  child: Se dit de quelqu'un qui a toutes les qualités, du corps et du cœur.
  text: Désigne l'homme accompli, qui unit la prestance, la bonne éducation et la valeur morale.
  origin: Idéal aristocratique de l'Athènes classique ; κἀγαθός est la crase de καὶ ἀγαθός.
  words: [καλός, ἀγαθός]
- headword: ἀνερρίφθω κύβος
  minLevel: 3
  literalMeaning: que le dé soit jeté
  child: On le dit quand on se lance et qu'on ne pourra plus reculer.
  text: Accompagne une décision risquée et sans retour ; le latin dit « alea jacta est ».
  origin: Mot de César au passage du Rubicon (Plutarque, Vie de César, 32.6).
  words: [κύβος]
- headword: καὶ σὺ τέκνον
  minLevel: 3
  literalMeaning: toi aussi, mon enfant
  child: On le dit quand on est trahi par une personne que l'on aimait.
  text: Reproche adressé à un proche que l'on découvre parmi ses adversaires.
  origin: Paroles de César à Brutus, selon une tradition que rapporte Suétone.
  words: [καί, σύ, τέκνον]
- headword: ἦλθον, εἶδον, ἐνίκησα
  minLevel: 2
  literalMeaning: je suis venu, j'ai vu, j'ai vaincu
  child: On le dit quand on a gagné très vite et sans peine.
  text: Annonce un succès foudroyant ; c'est la version grecque de « veni, vidi, vici ».
  origin: Message de César après sa victoire sur Pharnace (Plutarque, Vie de César, 50.2).
  words: [ἔρχομαι, ὁράω, νικάω]
- headword: ζῷον πολιτικόν
  minLevel: 4
  literalMeaning: animal politique
  child: Les humains sont faits pour vivre ensemble dans une cité.
  text: Définit l'homme comme un être qui ne s'accomplit que dans une communauté réglée par des lois.
  origin: Aristote, au livre I de la Politique.
  words: [ζῷον, πόλις]
- headword: κτῆμα ἐς αἰεί
  minLevel: 4
  literalMeaning: une acquisition pour toujours
  child: Une œuvre faite pour servir très longtemps.
  text: Se dit d'un ouvrage destiné à instruire la postérité plutôt qu'à plaire sur le moment.
  origin: Thucydide définit ainsi son histoire, au livre I de La Guerre du Péloponnèse.
  words: [κτῆμα, ἀεί]
- headword: πάθει μάθος
  minLevel: 4
  literalMeaning: par la souffrance, la connaissance
  child: On apprend beaucoup des moments difficiles.
  text: Énonce la loi tragique selon laquelle l'homme ne devient sage qu'à travers l'épreuve.
  origin: Chant du chœur, au début de l'Agamemnon d'Eschyle.
  words: [πάθος, πάσχω, μανθάνω]
- headword: ῥοδοδάκτυλος Ἠώς
  minLevel: 1
  literalMeaning: l'Aurore aux doigts de rose
  child: Une jolie façon de dire que le jour se lève.
  text: Évoque le lever du jour ; c'est l'exemple le plus connu d'épithète homérique.
  origin: Formule qui revient dans l'Iliade et surtout dans l'Odyssée.
  words: [ῥόδον, δάκτυλος]
- headword: ἔπεα πτερόεντα
  minLevel: 1
  literalMeaning: paroles ailées
  child: Les mots volent comme des oiseaux vers celui qui écoute.
  text: Désigne des propos qui vont droit à leur destinataire ; la formule introduit un discours dans l'épopée.
  origin: Formule d'Homère (Iliade, 1.201, par exemple).
  words: [ἔπος]
- headword: αἰὲν ἀριστεύειν
  minLevel: 1
  literalMeaning: toujours être le meilleur
  child: Le conseil d'un père qui veut que son fils se surpasse.
  text: Résume l'idéal d'excellence et de rivalité du héros ; plusieurs écoles en ont fait leur devise.
  origin: Recommandation d'Hippoloque à son fils Glaucos, au chant VI de l'Iliade.
  words: [ἀεί, ἀγαθός]
- headword: κοινὰ τὰ φίλων
  minLevel: 1
  literalMeaning: les biens des amis sont communs
  child: Entre amis, on partage tout.
  text: Proverbe qui fait du partage la marque de l'amitié véritable.
  origin: Attribué aux pythagoriciens, cité par Aristote (Éthique à Nicomaque, 1159b).
  words: [φίλος, κοινός]
- headword: μία χελιδὼν ἔαρ οὐ ποιεῖ
  minLevel: 1
  literalMeaning: une seule hirondelle ne fait pas le printemps
  child: Un seul bon signe ne suffit pas pour être sûr.
  text: Met en garde contre une conclusion tirée d'un seul exemple.
  origin: Proverbe qu'Aristote applique au bonheur (Éthique à Nicomaque, 1098a).
  words: [εἷς, ποιέω]
- headword: πλέον ἥμισυ παντός
  minLevel: 4
  literalMeaning: la moitié est plus que le tout
  child: Mieux vaut une part honnête que tout prendre en trichant.
  text: Paradoxe qui préfère un bien modeste et juste à un gain excessif.
  origin: Hésiode, Les Travaux et les Jours, 40.
  words: [πολύς, πᾶς]
- headword: ἀρχὴ ἥμισυ παντός
  minLevel: 1
  literalMeaning: le commencement est la moitié du tout
  child: Le plus dur, c'est de s'y mettre.
  text: "Encourage à entreprendre : une tâche bien commencée est déjà fort avancée."
  origin: Proverbe sur lequel renchérit Aristote (Éthique à Nicomaque, 1098b).
  words: [ἀρχή, πᾶς]
- headword: γλαῦκ' Ἀθήναζε
  minLevel: 1
  literalMeaning: une chouette à Athènes
  child: Apporter une chose là où il y en a déjà beaucoup.
  text: Se dit d'un geste inutile, comme « porter de l'eau à la rivière ».
  origin: L'oiseau d'Athéna figurait sur les monnaies de la ville. Aristophane joue sur le proverbe dans Les Oiseaux.
  words: [γλαῦξ]
- headword: οἶνοψ πόντος
  minLevel: 3
  literalMeaning: la mer couleur de vin
  child: Une façon de parler de la mer quand elle est très sombre.
  text: Évoque l'éclat sombre du large ; on la cite à propos du vocabulaire grec des couleurs.
  origin: Formule d'Homère, qui l'emploie à l'accusatif et au datif.
  words: [πόντος, οἶνος]
- headword: ἄλλος αὐτός
  minLevel: 3
  literalMeaning: un autre soi-même
  child: Un ami si proche qu'il compte autant que toi.
  text: Définit l'ami véritable, à qui l'on veut du bien comme à soi ; le latin dit « alter ego ».
  origin: Aristote, Éthique à Nicomaque, 1166a.
  words: [ἄλλος, αὐτός, φίλος]
- headword: γηράσκω δ' αἰεὶ πολλὰ διδασκόμενος
  minLevel: 3
  literalMeaning: je vieillis en apprenant toujours beaucoup
  child: On apprend à tout âge.
  text: Se dit d'une curiosité que les années n'émoussent pas.
  origin: Vers de Solon, cité par Plutarque (Vie de Solon, 31.3).
  words: [ἀεί, πολύς, διδάσκω]
- headword: Οὖτις ἐμοί γ' ὄνομα
  minLevel: 1
  literalMeaning: mon nom est Personne
  child: La ruse d'Ulysse pour tromper le Cyclope.
  text: Rappelle la ruse par laquelle on échappe à un adversaire en cachant son identité.
  origin: Réponse d'Ulysse à Polyphème (Odyssée, 9.366).
  words: [ὄνομα, ἐγώ]
- headword: ὁ μῦθος δηλοῖ
  minLevel: 1
  literalMeaning: la fable montre
  child: Les mots qui annoncent la leçon à la fin d'une histoire.
  text: Introduit la morale d'un récit ; s'emploie plaisamment pour tirer la leçon d'une anecdote.
  origin: Formule finale de nombreuses fables d'Ésope.
  words: [μῦθος, δηλόω]
- headword: σπεῦδε βραδέως
  minLevel: 1
  literalMeaning: hâte-toi lentement
  child: Avance sans traîner, mais prends le temps de bien faire.
  text: Conseille d'unir la diligence à la prudence ; le latin dit « festina lente ».
  origin: Devise favorite d'Auguste, selon Suétone.
  words: [σπεύδω, βραδύς]
- headword: τὸ ἄλφα καὶ τὸ ὦ
  minLevel: 3
  literalMeaning: l'alpha et l'oméga
  child: Le début et la fin, comme quand on dit « de A à Z ».
  text: Désigne ce qui est à la fois le principe et le terme de toute chose, donc l'essentiel.
  origin: Apocalypse de Jean, d'après la première et la dernière lettre de l'alphabet.
  words: [ἀρχή, τέλος]
- headword: ἐν ἀρχῇ ἦν ὁ λόγος
  minLevel: 4
  literalMeaning: au commencement était le Verbe
  child: Les premiers mots d'un livre de la Bible, écrit en grec.
  text: Affirme qu'une parole ou une raison divine précède le monde ; on la cite aussi pour dire le pouvoir du langage.
  origin: Premiers mots de l'Évangile selon Jean.
  words: [ἀρχή, εἰμί, λόγος]
- headword: ἀπὸ μηχανῆς θεός
  minLevel: 4
  literalMeaning: un dieu sorti de la machine
  child: Un sauveur qui arrive par surprise et arrange tout.
  text: Désigne un dénouement providentiel et peu vraisemblable ; le latin dit « deus ex machina ».
  origin: Au théâtre, une grue faisait apparaître un dieu au-dessus de la scène.
  words: [θεός, μηχανή]
- headword: ἅπαξ λεγόμενον
  minLevel: 5
  literalMeaning: dit une seule fois
  child: Un mot si rare qu'on ne l'a trouvé écrit qu'une fois.
  text: Désigne un mot dont on ne connaît qu'un exemple dans une œuvre ou une langue ; on l'abrège en « hapax ».
  origin: Terme des commentateurs anciens d'Homère.
  words: [ἅπαξ, λέγω]
- headword: οἱ πολλοί
  minLevel: 3
  literalMeaning: les nombreux
  child: La plupart des gens.
  text: Désigne la masse, souvent avec dédain, par opposition à l'élite ou aux sages.
  origin: Expression courante de la langue politique et philosophique d'Athènes.
  words: [πολύς, ὀλίγος]
- headword: ἄριστον μὲν ὕδωρ
  minLevel: 1
  literalMeaning: l'eau est ce qu'il y a de meilleur
  child: Rien n'est plus précieux que l'eau.
  text: Éloge d'un bien simple et indispensable, souvent gravé sur les fontaines et les thermes.
  origin: Premiers mots de la première Olympique de Pindare.
  words: [ὕδωρ, ἀγαθός]
- headword: σκιᾶς ὄναρ ἄνθρωπος
  minLevel: 4
  literalMeaning: l'homme est le rêve d'une ombre
  child: La vie passe vite, comme un rêve.
  text: Dit la fragilité de la condition humaine, que seule la faveur divine illumine un moment.
  origin: Pindare, huitième Pythique.
  words: [ἄνθρωπος, ἐφήμερος]
- headword: πάντων χρημάτων μέτρον ἄνθρωπος
  minLevel: 4
  literalMeaning: l'homme est la mesure de toutes choses
  child: Chacun juge les choses à sa façon.
  text: "Formule du relativisme : les choses sont pour chacun telles qu'elles lui apparaissent."
  origin: Thèse de Protagoras, discutée par Platon dans le Théétète.
  words: [ἄνθρωπος, πᾶς, μέτρον]
- headword: ὁ βίος βραχύς, ἡ δὲ τέχνη μακρή
  minLevel: 4
  literalMeaning: la vie est courte, l'art est long
  child: Il faut plus d'une vie pour tout apprendre d'un métier.
  text: Rappelle qu'une existence ne suffit pas à maîtriser un savoir ; l'art en question est d'abord la médecine.
  origin: Début des Aphorismes d'Hippocrate, en dialecte ionien.
  words: [βίος, τέχνη]
- headword: χαλεπὰ τὰ καλά
  minLevel: 1
  literalMeaning: les belles choses sont difficiles
  child: Il faut faire des efforts pour réussir quelque chose de beau.
  text: Encourage celui que rebute la difficulté d'une étude ou d'une entreprise noble.
  origin: Proverbe cité par Platon, notamment à la fin de l'Hippias majeur.
  words: [καλός, χαλεπός]
- headword: ἓν οἶδα ὅτι οὐδὲν οἶδα
  minLevel: 3
  literalMeaning: je sais une chose, c'est que je ne sais rien
  child: Le vrai sage reconnaît qu'il a encore tout à apprendre.
  text: Fait de la conscience de son ignorance le point de départ de la recherche.
  origin: Formule tardive, inspirée de l'Apologie de Socrate de Platon, où elle ne figure pas telle quelle.
  words: [οἶδα, εἷς, οὐδείς]
- headword: ἢ τὰν ἢ ἐπὶ τᾶς
  minLevel: 4
  literalMeaning: ou avec lui, ou sur lui
  child: Ce qu'une mère de Sparte disait à son fils en lui donnant son bouclier.
  text: "Ordonne de vaincre ou de mourir : rapporter son bouclier, ou être rapporté dessus."
  origin: Mot d'une mère spartiate, en dialecte dorien, transmis par Plutarque.
  words: [ἤ, ἐπί]
- headword: τὰ ἐφ' ἡμῖν
  minLevel: 4
  literalMeaning: ce qui dépend de nous
  child: Les choses que tu peux décider toi-même.
  text: Désigne chez les stoïciens nos jugements et nos désirs, seuls dignes de nos soins, à la différence du corps ou de la réputation.
  origin: Épictète, Manuel, 1.1.
  words: [ἐπί, ἐγώ]
