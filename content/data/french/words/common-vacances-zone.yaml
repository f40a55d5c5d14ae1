- headword: vacances
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏖️
  levels:
    1: Les semaines sans école, où tu peux jouer, te reposer ou partir en voyage.
    2: Période où l'on arrête l'école ou le travail pour se reposer.
    3: Temps d'interruption des cours ou de l'activité professionnelle, consacré au repos et aux loisirs.
    4: Parenthèse dans les obligations ordinaires, associée au départ, à l'été et à l'insouciance.
    5: Période de repos et séjour que l'on y fait. Le mot dit le temps vécu, tandis que « congé » nomme l'autorisation de s'absenter.
    6: En histoire sociale, temps libre annuel, longtemps privilège des classes aisées, dont la loi de 1936 sur les congés payés amorça en France la démocratisation.
    7: Pluriel de « vacance », état de ce qui est vide, le mot a désigné la suspension des tribunaux et des collèges avant de nommer un temps que l'on s'applique à remplir.
  childExample: L'école est finie, vive les grandes vacances !
  example: Les enfants passeront les vacances de la Toussaint chez leurs grands-parents.
  plainEtymology: Vient d'un verbe latin qui veut dire « être vide, être libre ».
  etymology: Pluriel de « vacance », dérivé de « vacant », du latin vacare, « être vide, avoir du loisir ».
  etymons: [{ dictId: latin, headword: vacare, meaning: être vide }]
  synonyms: [congé, repos]
  family: [vacancier, vacant, vaquer]

- headword: vaisseau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [vaisseaux]
  levels:
    1: Très grand bateau d'autrefois, avec des mâts, des voiles et des canons.
    2: Grand navire d'autrefois, fait pour la guerre ou les longs voyages.
    3: Bâtiment de haute mer de fort tonnage, en particulier dans la marine à voile.
    4: Navire imposant ; le mot, vieilli ou littéraire, évoque la majesté et les grandes expéditions.
    5: Grand bâtiment de mer et, par analogie, engin spatial ou nef d'église. Plus noble que « navire », terme technique, et que « bateau », terme courant.
    6: En histoire navale, bâtiment de guerre à deux ou trois ponts d'artillerie, capable de combattre en ligne, à la différence de la frégate.
    7: Proprement « petit vase », le mot a nommé tout contenant, d'où la vaisselle, les conduits du sang et le navire, sens dans lequel il a remplacé « nef ».
  childExample: Les pirates attaquent un vaisseau du roi armé de cent canons.
  example: Cet officier de marine vient d'être promu capitaine de vaisseau.
  otherSenses:
    - { minLevel: 1, text: "Engin qui voyage dans l'espace." }
    - { minLevel: 2, text: "Conduit dans lequel circule le sang, ou la sève d'une plante." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit vase ».
  etymology: Du bas latin vascellum, diminutif qui remonte à vas, « récipient ».
  etymons: [{ dictId: latin, headword: vascellum, meaning: petit vase }, { dictId: latin, headword: vas, meaning: récipient }]
  synonyms: [navire, bâtiment, nef]
  childSynonyms: [bateau, navire]
  family: [vaisselle, vase, vasculaire]

- headword: valeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui rend une chose précieuse, comme une bague en or ou ton doudou.
    2: Prix d'une chose, ou importance qu'on lui donne.
    3: Ce que vaut un bien dans un échange ; qualité qui rend digne d'estime.
    4: Importance reconnue à un être ou à une chose, selon une mesure marchande, morale ou affective.
    5: Qualité de ce qui est estimé ou désiré. Le « prix » n'en est que l'expression monétaire, et peut s'en écarter beaucoup.
    6: En économie, propriété qui rend les biens comparables dans l'échange ; les classiques anglais la fondent sur le travail, les marginalistes sur l'utilité de la dernière unité.
    7: Mérite et vaillance du guerrier autant que prix des choses, le mot devient au XIXe siècle, notamment avec Nietzsche, le nom des idéaux moraux, désormais conçus comme des évaluations.
  childExample: Cette bague en or a une grande valeur, elle coûte très cher.
  example: Cette vieille montre n'a qu'une valeur sentimentale.
  otherSenses:
    - { minLevel: 2, text: "Quantité que représente un chiffre, une lettre ou une carte." }
    - { minLevel: 3, text: "Principe moral auquel on tient, comme la justice ou la liberté." }
    - { minLevel: 4, text: "Titre négocié en Bourse." }
  plainEtymology: Vient d'un verbe latin qui veut dire « être fort ».
  etymology: Du bas latin valor, dérivé de valere, « être fort, valoir ».
  etymons: [{ dictId: latin, headword: valor, meaning: valeur }, { dictId: latin, headword: valere, meaning: être fort }]
  synonyms: [prix, importance, mérite]
  family: [valoir, valeureux, valoriser, évaluer]

- headword: valoir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir un prix, comme un jouet que l'on vend dix euros.
    2: Avoir un certain prix ou une certaine qualité.
    3: Être estimé à tel prix ; être l'équivalent de quelque chose.
    4: Avoir tel mérite ou tel prix réel, par-delà l'apparence et la réputation.
    5: Correspondre à une estimation, marchande ou morale. Dit ce qu'une chose mérite, tandis que « coûter » dit ce qu'il faut débourser pour l'obtenir.
    6: Être l'équivalent de. En droit, produire les mêmes effets qu'un acte, comme lorsque le silence de l'administration tient lieu d'acceptation.
    7: Le latin valere disait d'abord la force et la santé ; le français n'en a retenu que le prix et le mérite, laissant la vigueur à l'ancien participe « vaillant ».
  childExample: Ce gros diamant doit valoir une fortune !
  example: Devant le juge, le locataire entend faire valoir ses droits.
  otherSenses:
    - { minLevel: 1, text: "« Il vaut mieux », c'est une meilleure idée de." }
    - { minLevel: 2, text: "Mériter un effort, comme dans « valoir la peine »." }
    - { minLevel: 3, text: "Attirer à quelqu'un une récompense ou un ennui." }
    - { minLevel: 4, text: "« Faire valoir », mettre en avant un droit, un argument." }
  plainEtymology: Vient d'un verbe latin qui veut dire « être fort ».
  etymology: Du latin valere, « être fort, bien portant », puis « avoir tel prix ».
  etymons: [{ dictId: latin, headword: valere, meaning: être fort }]
  synonyms: [coûter, équivaloir]
  family: [valeur, valable, équivaloir, vaillant]

- headword: vendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner une chose contre de l'argent, comme le boulanger avec son pain.
    2: Échanger quelque chose contre de l'argent.
    3: Céder un bien à un acheteur moyennant un prix ; en faire le commerce.
    4: Céder contre paiement ; le verbe devient un blâme quand il s'agit de ce qui ne devrait pas avoir de prix.
    5: Céder pour de l'argent ; au figuré, faire accepter une idée ou livrer un complice. Le prix en monnaie le distingue de « troquer ».
    6: En droit civil, transférer la propriété d'une chose contre un prix ; l'accord sur l'une et l'autre suffit en principe, avant toute livraison et tout paiement.
    7: Contraction latine d'une locution signifiant « donner en vente », parente de « vénal » ; le verbe a porté dès l'Antiquité le double sens du commerce et de la corruption.
  childExample: Le fermier va au marché pour vendre ses œufs aux clients.
  example: Criblé de dettes, il a dû vendre ses tableaux aux enchères.
  otherSenses:
    - { minLevel: 3, text: "Dénoncer quelqu'un par intérêt." }
  plainEtymology: Vient du latin « vendere », qui avait le même sens.
  etymology: Du latin vendere, formé de venum, « en vente », et de dare, « donner ».
  etymons: [{ dictId: latin, headword: vendere, meaning: vendre }, { dictId: latin, headword: dare, meaning: donner }]
  synonyms: [céder, écouler, commercialiser]
  family: [vente, vendeur, revendre, invendu]

- headword: venir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller vers celui qui parle, comme le chien quand tu l'appelles.
    2: Se déplacer jusqu'à l'endroit où se trouve quelqu'un.
    3: Se rendre au lieu où est, ou bien sera, la personne qui parle ou à qui l'on parle.
    4: Se rapprocher, le mouvement étant vu depuis son point d'arrivée, souvent par quelqu'un qui attend.
    5: Se déplacer vers le locuteur, à l'inverse d'« aller » ; au figuré, survenir ou tirer son origine. Envisage le trajet, dont « arriver » ne retient que le terme.
    6: En linguistique, verbe de mouvement déictique, orienté vers le lieu de l'énonciation ; grammaticalisé avec « de », il sert de semi-auxiliaire du passé récent.
    7: Verbe de l'approche, il fournit deux images du temps, celle du passé d'où l'on sort et celle du futur qui s'avance vers nous, fixée dans le mot « avenir ».
  childExample: Veux-tu venir chez moi pour mon anniversaire ?
  example: Assez de détours, où voulez-vous en venir ?
  otherSenses:
    - { minLevel: 1, text: "« Venir de » faire quelque chose, l'avoir fait il y a très peu de temps." }
    - { minLevel: 2, text: "Avoir pour origine ou pour cause." }
    - { minLevel: 2, text: "Arriver, se produire, en parlant d'un moment ou d'une idée." }
  plainEtymology: Vient du latin « venire », qui avait le même sens.
  etymology: Du latin venire, « venir, arriver ».
  etymons: [{ dictId: latin, headword: venire, meaning: venir }]
  synonyms: [arriver, approcher]
  family: [venue, revenir, avenir, bienvenue, parvenir]

- headword: vent
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌬️
  levels:
    1: Air qui souffle dehors et fait bouger les feuilles des arbres.
    2: Air qui se déplace plus ou moins vite.
    3: Mouvement naturel de l'air, caractérisé par sa direction et sa force.
    4: Souffle de l'atmosphère, invisible et changeant, symbole de liberté ou d'inconstance.
    5: Déplacement d'air ; au figuré, tendance du moment ou parole creuse. Terme générique, qui va de la « brise » légère à la « bourrasque ».
    6: En météorologie, écoulement surtout horizontal de l'air, dû aux différences de pression, dévié par la force de Coriolis et nommé d'après sa provenance.
    7: Air en mouvement, divinisé par les Anciens et pris par l'Ecclésiaste pour image de la vanité ; la marine et la vénerie lui ont donné une foule de locutions.
  childExample: Le vent souffle et fait monter mon cerf-volant.
  example: Faute de vent, les voiliers sont restés immobiles dans la baie.
  otherSenses:
    - { minLevel: 2, text: "« Instrument à vent », instrument de musique dans lequel on souffle." }
    - { minLevel: 3, text: "Promesses ou paroles sans valeur." }
  plainEtymology: Vient du latin « ventus », qui avait le même sens.
  etymology: Du latin ventus, de même sens, parent de l'anglais wind.
  etymons: [{ dictId: latin, headword: ventus, meaning: vent }]
  synonyms: [souffle, brise]
  family: [venteux, éventail, paravent, ventilateur]

- headword: vérifier
  partOfSpeech: verb
  minLevel: 1
  emoji: ✅
  levels:
    1: Regarder encore une fois pour être sûr, comme quand tu relis ta dictée.
    2: Regarder si une chose est juste ou en bon état.
    3: Examiner une chose pour s'assurer qu'elle est exacte ou conforme à ce qu'elle doit être.
    4: Confronter une affirmation aux faits, par refus de croire sur parole.
    5: Soumettre à un contrôle et, pour un fait, donner raison à une prévision. L'issue de l'examen reste ouverte, tandis que « confirmer » la suppose favorable.
    6: En épistémologie, établir un énoncé par l'expérience ; le cercle de Vienne y voyait le critère du sens, bien qu'aucune série finie d'observations n'épuise une loi universelle.
    7: Proprement « rendre vrai », le verbe fut un terme de pratique, dit notamment des parlements examinant les édits ; il oscille depuis entre chercher la preuve et la fournir.
  childExample: Je refais mon addition pour vérifier le résultat.
  example: Un bon journaliste doit vérifier ses informations avant de les publier.
  otherSenses:
    - { minLevel: 3, text: "« Se vérifier », se révéler exact." }
  plainEtymology: Vient de deux mots latins qui veulent dire « vrai » et « faire ».
  etymology: Du bas latin verificare, composé de verus, « vrai », et de facere, « faire ».
  etymons: [{ dictId: latin, headword: verificare, meaning: présenter comme vrai }, { dictId: latin, headword: verus, meaning: vrai }]
  synonyms: [contrôler, examiner, s'assurer]
  family: [vérification, vérifiable, vérité]

- headword: vérité
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu dis quand tu racontes ce qui s'est passé, sans mentir.
    2: Ce qui est exact et correspond à la réalité.
    3: Conformité de ce que l'on dit ou pense avec ce qui est.
    4: Accord de la pensée avec le réel, idéal de la connaissance face à l'erreur et devoir moral face au mensonge.
    5: Qualité d'un jugement exact ; en art, justesse de l'expression. Elle appartient aux énoncés, la « réalité » aux choses et la « sincérité » aux personnes.
    6: En logique, propriété d'un énoncé satisfait dans une interprétation ; Tarski a montré qu'un langage formel assez riche ne peut la définir pour lui-même sans contradiction.
    7: Adéquation de l'intellect et de la chose pour les scolastiques, évidence pour Descartes, la notion est ramenée par Heidegger au dévoilement qu'il entend dans le grec ἀλήθεια.
  childExample: Ne mens pas, dis-moi la vérité.
  example: Après des années de mensonges, la vérité a fini par éclater.
  otherSenses:
    - { minLevel: 3, text: "Idée ou affirmation reconnue comme certaine." }
  plainEtymology: Vient d'un mot latin qui veut dire « vrai ».
  etymology: Emprunté au latin veritas, dérivé de verus, « vrai ».
  etymons: [{ dictId: latin, headword: veritas, meaning: vérité }, { dictId: latin, headword: verus, meaning: vrai }]
  synonyms: [exactitude, véracité, réalité]
  childSynonyms: [réalité]
  family: [véritable, véridique, vérifier, vrai]

- headword: verre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Matière transparente des vitres, qui se casse si un ballon tape dedans.
    2: Matière dure, transparente et fragile, fabriquée avec du sable fondu.
    3: Matériau cassant obtenu par fusion de silice mêlée de soude et de chaux.
    4: Matière qui sépare tout en laissant voir, symbole de transparence et de fragilité.
    5: Matériau transparent et, par métonymies successives, récipient à boire puis son contenu. Le « cristal » en est une variété au plomb, plus sonore et plus brillante.
    6: En physique des matériaux, solide amorphe, sans ordre atomique à longue distance, obtenu en refroidissant un liquide assez vite pour qu'il ne cristallise pas.
    7: Matière transparente dont le nom a pour doublet savant « vitre » ; son homophonie avec « vair » a nourri la querelle sur la pantoufle de Cendrillon, malgré le texte clair de Perrault.
  childExample: La vitre est cassée, attention aux morceaux de verre !
  example: Les souffleurs de verre ont fait la renommée de Murano.
  otherSenses:
    - { minLevel: 1, text: "Récipient sans anse dans lequel on boit ; ce qu'il contient." }
    - { minLevel: 2, text: "Partie transparente des lunettes, qui corrige la vue." }
  plainEtymology: Vient du latin « vitrum », qui a aussi donné « vitre ».
  etymology: Du latin vitrum, de même sens.
  etymons: [{ dictId: latin, headword: vitrum, meaning: verre }]
  family: [verrier, verrerie, verrière, vitre]

- headword: vert
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🟢
  forms: [verte]
  levels:
    1: De la couleur de l'herbe et des feuilles au printemps.
    2: De la couleur que l'on obtient en mélangeant du bleu et du jaune.
    3: Dont la couleur se situe entre le bleu et le jaune dans l'arc-en-ciel.
    4: De la couleur de la végétation, associée à la jeunesse, à l'espérance et à la nature.
    5: Couleur de feuillage ; par extension, encore plein de sève, donc acide ou vigoureux. S'oppose à « mûr » pour un fruit, à « sec » pour le bois.
    6: En optique, qualifie la lumière dont la longueur d'onde avoisine 530 nanomètres, l'une des trois primaires de la synthèse additive.
    7: Couleur de la sève dès le latin, longtemps difficile à fixer en teinture et liée, selon Pastoureau, à ce qui est instable ; le XXe siècle l'a donnée à l'écologie.
  childExample: Les voitures démarrent quand le feu est vert.
  example: La chlorophylle est le pigment vert des feuilles.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "La couleur de l'herbe." }
    - { minLevel: 2, text: "Qui n'est pas encore mûr, ou pas encore sec." }
    - { minLevel: 2, text: "Qui respecte ou défend l'environnement." }
  plainEtymology: Vient d'un mot latin qui désignait la couleur des jeunes plantes.
  etymology: Du latin viridis, « vert », et au figuré « frais, vigoureux ».
  etymons: [{ dictId: latin, headword: viridis, meaning: vert }]
  synonyms: [verdoyant]
  family: [verdure, verdir, verdâtre, verger]

- headword: vêtement
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👕
  levels:
    1: Ce que tu mets pour t'habiller, comme un pull ou un pantalon.
    2: Ce que l'on porte sur soi pour couvrir et protéger son corps.
    3: Pièce d'habillement servant à couvrir, à protéger ou à parer le corps.
    4: Enveloppe du corps qui répond au besoin, à la pudeur et au désir de paraître.
    5: Pièce d'habillement ; au figuré, ce qui recouvre une pensée. Terme générique, alors que « tenue » et « costume » désignent un ensemble adapté à une circonstance.
    6: En sémiologie, objet porté sur le corps et fonctionnant comme signe ; Barthes en distingue trois états dans la mode, réel, photographié et décrit.
    7: Ce qui couvre le corps et, longtemps, déclarait le rang, réglé par les lois somptuaires ; sa racine se retrouve dans « investiture », où conférer une charge revient à en revêtir quelqu'un.
  childExample: Le manteau est un vêtement qui tient chaud.
  example: Ce vêtement a rétréci au lavage, je ne peux plus l'enfiler.
  plainEtymology: Vient d'un verbe latin qui veut dire « habiller ».
  etymology: Du latin vestimentum, dérivé de vestire, « habiller ».
  etymons: [{ dictId: latin, headword: vestimentum, meaning: vêtement }, { dictId: latin, headword: vestire, meaning: habiller }]
  synonyms: [habit, tenue]
  family: [vêtir, revêtir, vestimentaire, survêtement]

- headword: victime
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Personne à qui l'on a fait du mal, ou qui est blessée dans un accident.
    2: Personne blessée, tuée, volée ou maltraitée.
    3: Personne qui subit les effets d'une agression, d'une injustice ou d'une catastrophe.
    4: Être frappé par un mal qu'il n'a pas mérité, et qui appelle compassion ou réparation.
    5: Personne qui subit un dommage, fût-ce par son propre succès. Elle n'a pas choisi son sort, alors que le « martyr » l'accepte pour une cause.
    6: En droit pénal, personne à qui une infraction cause un préjudice direct, et qui peut en demander réparation en se constituant partie civile.
    7: D'abord bête immolée aux dieux, le mot s'est laïcisé à l'âge classique pour quiconque pâtit ; René Girard relie les deux sens par le mécanisme du bouc émissaire.
  childExample: Les pompiers emmènent la victime de l'accident à l'hôpital.
  example: Elle a porté plainte après avoir été victime d'une escroquerie.
  otherSenses:
    - { minLevel: 4, text: "Être vivant offert en sacrifice à une divinité." }
  plainEtymology: Vient d'un mot latin qui désignait un animal offert aux dieux.
  etymology: Emprunté au latin victima, « animal destiné au sacrifice ».
  etymons: [{ dictId: latin, headword: victima, meaning: animal sacrifié }]
  synonyms: [proie, sinistré]
  family: [victimaire, victimiser]

- headword: vide
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Où il n'y a rien, comme ton assiette quand tu as tout mangé.
    2: Qui ne contient rien ou que personne n'occupe.
    3: Dépourvu de son contenu ou de ses occupants habituels.
    4: Privé de ce que l'on s'attendait à y trouver, d'où une impression de manque ou d'abandon.
    5: Sans contenu ; au figuré, sans intérêt ni signification. Décrit un état qui peut changer, tandis que « creux » décrit la forme même de l'objet.
    6: En théorie des ensembles, qualifie l'unique ensemble qui ne possède aucun élément et qui est inclus dans tous les autres.
    7: Qui ne contient rien ; substantivé, le mot nomme l'espace sans matière, admis par les atomistes, nié par Aristote et Descartes, puis défendu expérimentalement par Pascal.
  childExample: J'ai tout bu, mon verre est vide.
  example: L'optimiste voit le verre à moitié plein, le pessimiste à moitié vide.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Grand espace qui s'ouvre au-dessous de soi, quand on est en hauteur." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Espace sans air ni aucune matière." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Sentiment de manque laissé par une absence." }
  plainEtymology: Vient d'un mot latin qui veut dire « inoccupé ».
  etymology: De l'ancien français vuide, féminin de vuit, issu d'un mot du latin populaire apparenté à vacuus, « inoccupé ».
  etymons: [{ dictId: latin, headword: vacuus, meaning: inoccupé }]
  synonyms: [inoccupé, désert, vacant]
  family: [vider, vidange, évider]

- headword: vidéo
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📹
  levels:
    1: Petit film que l'on regarde sur un téléphone, une tablette ou un ordinateur.
    2: Suite d'images animées que l'on enregistre pour les voir sur un écran.
    3: Séquence filmée par un procédé électronique ; la technique qui permet de l'enregistrer.
    4: Enregistrement animé facile à produire et à diffuser, qui sert de souvenir, de divertissement ou de preuve.
    5: Séquence d'images électroniques, souvent brève. Le mot ne suppose ni le récit ni l'ambition d'œuvre que l'on prête d'ordinaire au « film ».
    6: En traitement du signal, succession d'images caractérisée par sa définition et sa cadence, que l'on compresse en exploitant la ressemblance entre images voisines.
    7: Forme latine signifiant « je vois », adoptée par l'anglais technique en pendant d'audio ; elle a nommé le signal, puis la cassette, enfin le contenu détaché de tout support.
  childExample: Papa a filmé mon spectacle et m'a montré la vidéo.
  example: Mise en ligne hier, la vidéo totalise déjà un million de vues.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui utilise des images sur un écran, comme dans « jeu vidéo »." }
  plainEtymology: Vient d'un mot latin qui veut dire « je vois ».
  etymology: Emprunté à l'anglais video, tiré de la première personne du latin videre, « voir ».
  etymons: [{ dictId: latin, headword: videre, meaning: voir }]
  synonyms: [film, clip]
  family: [vidéaste, vidéothèque, vidéoprojecteur]

- headword: vie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qu'ont les gens, les animaux et les plantes, mais pas les cailloux.
    2: Fait de naître, de grandir et d'exister jusqu'à la mort.
    3: Ensemble des fonctions, comme la nutrition et la reproduction, qui distinguent les organismes de la matière inerte.
    4: État de ce qui est animé, tenu pour le premier des biens et rendu précieux par sa fragilité.
    5: Fait d'être animé ; par extension, durée et contenu d'un destin ; au figuré, entrain. Une pierre même a l'« existence », notion plus large et plus abstraite.
    6: En biologie, propriété de systèmes qui entretiennent leur organisation par un métabolisme, se reproduisent et évoluent ; les virus en brouillent la frontière.
    7: Le mot réunit ce que le grec tendait à partager entre ζωή, le fait d'être animé, et βίος, la manière d'exister ; Bichat y voyait ce qui résiste à la mort.
  childExample: Le pompier a sauvé la vie du petit chat.
  example: L'espérance de vie a beaucoup progressé en un siècle.
  otherSenses:
    - { minLevel: 1, text: "Tout le temps qui passe entre la naissance et la mort." }
    - { minLevel: 2, text: "Façon dont on passe ses journées." }
    - { minLevel: 2, text: "Énergie, animation." }
    - { minLevel: 3, text: "Ce qu'il faut pour subsister, comme dans « gagner sa vie »." }
  plainEtymology: Vient du latin « vita », que l'on retrouve dans « vitamine ».
  etymology: Du latin vita, de la famille de vivere, « vivre ».
  etymons: [{ dictId: latin, headword: vita, meaning: vie }]
  synonyms: [existence]
  family: [vivre, vital, survie, vivant]

- headword: vieux
  partOfSpeech: adjective
  minLevel: 1
  emoji: 👴
  forms: [vieil, vieille]
  levels:
    1: Qui est né il y a très longtemps, comme un grand-père aux cheveux blancs.
    2: Qui a un grand âge ou qui existe depuis longtemps.
    3: Avancé en âge ; pour une chose, ancien ou usé par le temps.
    4: Marqué par les années, ce qui inspire selon les cas respect, tendresse ou dédain.
    5: D'un grand âge ; par extension, de longue date. Plus direct qu'« âgé », il suggère une usure ou une familiarité absentes d'« ancien ».
    6: Parvenu au dernier âge de la vie, catégorie dont la sociologie montre que le seuil dépend des retraites, de la santé et des rapports entre générations.
    7: Issu d'un diminutif familier de vetus, qui se disait surtout des choses, l'adjectif a pris aussi le domaine de senex ; il a donc deux contraires, « neuf » et « jeune ».
  childExample: Mon chien a quinze ans, il est trop vieux pour courir.
  example: Il a mis de l'argent de côté pour ses vieux jours.
  otherSenses:
    - { minLevel: 2, text: "Qui est tel depuis longtemps, comme un ami ou une habitude." }
    - { partOfSpeech: noun, gender: masculine, register: familiar, minLevel: 2, text: "Personne âgée ; « mon vieux » se dit aussi à un ami." }
  plainEtymology: Vient d'un mot latin qui veut dire « un peu âgé ».
  etymology: Du latin vetulus, diminutif de vetus, « ancien ».
  etymons: [{ dictId: latin, headword: vetulus, meaning: assez vieux }, { dictId: latin, headword: vetus, meaning: ancien }]
  synonyms: [âgé, ancien]
  family: [vieillir, vieillesse, vieillard, vieillot]

- headword: village
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏘️
  levels:
    1: Petit groupe de maisons à la campagne, souvent autour d'une place.
    2: Lieu habité de la campagne, plus petit qu'une ville.
    3: Agglomération rurale assez importante pour avoir une vie propre.
    4: Petite communauté rurale où chacun se connaît, image de la solidarité ou de l'étroitesse.
    5: Agglomération rurale et, par métonymie, ses habitants. Plus grand que le « hameau », il n'a pas le rôle commercial du « bourg ».
    6: En géographie rurale, forme d'habitat groupé, en tas ou le long d'une rue, associée à un finage, le territoire qu'exploitent ses habitants.
    7: Dérivé de « ville » au temps où ce mot gardait un sens rural, il en a recueilli la valeur première ; McLuhan l'a étendu à la planète reliée par les médias.
  childExample: Mamie habite un petit village de deux cents habitants.
  example: Du col, on aperçoit le clocher du village au milieu des vignes.
  plainEtymology: Vient d'un mot latin qui veut dire « ferme ».
  etymology: Dérivé de « ville » dans son ancien sens de « domaine rural », du latin villa.
  etymons: [{ dictId: latin, headword: villa, meaning: ferme }]
  synonyms: [bourg, bourgade, localité]
  family: [villageois, ville]

- headword: ville
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏙️
  levels:
    1: Endroit plein de rues, d'immeubles et de magasins, où habitent beaucoup de gens.
    2: Grand ensemble de bâtiments où vivent et travaillent de nombreux habitants.
    3: Agglomération importante dont la population vit surtout du commerce, de l'industrie et des services.
    4: Milieu dense et animé, opposé à la campagne, qui promet la liberté et expose à l'anonymat.
    5: Grande agglomération et, par métonymie, ses habitants ou son administration. Le mot vise la réalité bâtie, quand « cité » évoque la communauté politique.
    6: En géographie, espace qui associe densité et diversité et polarise un territoire ; l'unité urbaine française suppose un bâti continu et au moins 2 000 habitants.
    7: Par un renversement remarquable, le nom latin du domaine rural a fini par désigner l'agglomération urbaine, tandis qu'urbs ne laissait que des dérivés savants.
  childExample: Paris est la plus grande ville de France.
  example: Las des embouteillages, ils ont quitté la ville pour la campagne.
  plainEtymology: Vient d'un mot latin qui désignait une grande ferme.
  etymology: Du latin villa, « domaine rural », puis « groupe d'habitations ».
  etymons: [{ dictId: latin, headword: villa, meaning: domaine rural }]
  synonyms: [cité, agglomération]
  family: [village, villa, centre-ville, bidonville]

- headword: vin
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🍷
  levels:
    1: Boisson pour les adultes, faite avec du raisin, qui contient de l'alcool.
    2: Boisson alcoolisée fabriquée à partir du jus de raisin.
    3: Boisson rouge, blanche ou rosée obtenue par la fermentation du raisin.
    4: Produit fermenté de la vigne, lié à un terroir et associé à la fête comme à l'ivresse.
    5: Jus de raisin fermenté ; par métonymie, l'ivresse qu'il procure. Terme générique, là où « cru » désigne le produit d'un vignoble déterminé.
    6: En œnologie, produit de la fermentation du raisin frais ou de son moût, dont les levures convertissent les sucres en éthanol et en gaz carbonique.
    7: Boisson de la vigne, dont le nom se ressemble du latin au grec et aux langues sémitiques ; don de Dionysos, elle devient dans l'eucharistie le sang du Christ.
  childExample: Le vigneron presse son raisin pour faire du vin.
  example: Le sommelier nous conseille un vin blanc d'Alsace.
  plainEtymology: Vient du latin « vinum », qui désignait la même boisson.
  etymology: Du latin vinum, apparenté au grec οἶνος.
  etymons: [{ dictId: latin, headword: vinum, meaning: vin }]
  family: [vigne, vinaigre, vinicole, vigneron]

- headword: virer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tourner pour aller d'un autre côté, comme un bateau qui évite un rocher.
    2: Changer de direction, en parlant d'un véhicule.
    3: Modifier sa trajectoire en décrivant une courbe.
    4: Prendre une direction nouvelle, de façon nette et parfois inattendue.
    5: Changer de cap ; au figuré, passer à une autre couleur ou à un autre état, souvent pire. Plus technique que « tourner », plus marqué qu'« obliquer ».
    6: En navigation à voile, changer d'amure en faisant passer l'étrave par le lit du vent, par opposition à l'empannage, exécuté au vent arrière.
    7: Ancien verbe de la rotation, présent dans « environ » ; la banque en a tiré le transfert de compte à compte, et la langue familière l'expulsion.
  childExample: Le bateau doit virer à gauche pour éviter le rocher.
  example: À l'approche de la bouée, l'équipage se prépare à virer de bord.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Renvoyer quelqu'un, le mettre dehors." }
    - { minLevel: 3, text: "Faire passer de l'argent d'un compte à un autre." }
    - { minLevel: 3, text: "Changer de couleur, d'aspect ou de caractère." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire tournoyer ».
  etymology: D'un verbe du latin populaire, probablement altéré de vibrare, « agiter, brandir ».
  etymons: [{ dictId: latin, headword: vibrare, meaning: brandir }]
  synonyms: [tourner, obliquer]
  family: [virage, virement, virée, revirement]

- headword: visage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🙂
  levels:
    1: Le devant de ta tête, avec les yeux, le nez et la bouche.
    2: Partie avant de la tête, du front au menton.
    3: Face de l'être humain, dont les traits permettent de le reconnaître.
    4: Face humaine en tant qu'elle exprime des sentiments et une personnalité.
    5: Devant de la tête ; au figuré, aspect d'une chose. Plus soutenu que « figure », moins anatomique que « face », il ne se dit guère des animaux.
    6: Face d'autrui. Dans l'éthique de Levinas, manière dont l'autre se présente, nu et vulnérable, en excédant toute description et en m'interdisant de tuer.
    7: Dérivé de l'ancien vis, conservé dans « vis-à-vis », le mot nomme la face d'après la vue, à la fois ce qui regarde et ce qui est regardé.
  childExample: Le clown se maquille le visage, du front au menton.
  example: Son visage ridé s'éclaira d'un sourire.
  otherSenses:
    - { minLevel: 3, text: "Aspect sous lequel une chose ou une personne se montre." }
  plainEtymology: Vient d'un mot latin de la famille de « voir ».
  etymology: Dérivé de l'ancien français vis, « face », du latin visus, « vue, aspect », de videre, « voir ».
  etymons: [{ dictId: latin, headword: visus, meaning: vue }, { dictId: latin, headword: videre, meaning: voir }]
  synonyms: [figure, face]
  family: [dévisager, envisager, visagiste, visière]

- headword: visite
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Quand tu vas voir quelqu'un chez lui pour passer un moment ensemble.
    2: Fait d'aller voir une personne là où elle se trouve.
    3: Action de se rendre auprès de quelqu'un par amitié, par politesse ou par devoir.
    4: Présence passagère chez autrui, qui entretient un lien et obéit à des usages.
    5: Déplacement auprès de quelqu'un et, par métonymie, la personne reçue. Elle distingue un hôte et un arrivant, alors que la « rencontre » met chacun à égalité.
    6: En diplomatie, séjour d'un dirigeant à l'étranger, que le protocole classe par solennité décroissante, selon qu'il est d'État, officiel ou de travail.
    7: Action d'aller voir, partagée de longue date entre l'inspection, celle de l'évêque ou du douanier, et la civilité, dont la bourgeoisie du XIXe siècle fit un rite avec jours et cartes.
  childExample: Dimanche, nous allons rendre visite à nos grands-parents.
  example: À l'hôpital, les heures de visite sont limitées à l'après-midi.
  otherSenses:
    - { minLevel: 1, text: "Promenade dans un lieu pour le découvrir, comme un musée ou un château." }
    - { minLevel: 2, text: "Examen fait par un médecin." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller voir souvent ».
  etymology: Tiré de « visiter », du latin visitare, « voir souvent », qui remonte à videre, « voir ».
  etymons: [{ dictId: latin, headword: visitare, meaning: voir souvent }, { dictId: latin, headword: videre, meaning: voir }]
  family: [visiter, visiteur, revisiter]

- headword: vitesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu prends à vélo dans une descente, quand tu roules de plus en plus vite.
    2: Rapidité plus ou moins grande d'un mouvement ou d'une action.
    3: Rapport entre la distance parcourue et le temps mis à la parcourir.
    4: Allure d'un déplacement et, absolument, grande rapidité, source de griserie et de danger.
    5: Degré de rapidité d'un mouvement ou d'un processus. Elle se mesure et peut être faible, tandis que « rapidité » et « célérité » disent couramment un degré élevé.
    6: En cinématique, dérivée de la position par rapport au temps, grandeur vectorielle qui dépend du référentiel choisi.
    7: D'abord habileté et promptitude, qualité d'un être, le mot devient avec la mécanique classique le nom d'une grandeur, que le calcul infinitésimal permet de définir à chaque instant.
  childExample: Le lièvre s'enfuit à toute vitesse.
  example: Flashé par un radar, il a reçu une amende pour excès de vitesse.
  otherSenses:
    - { minLevel: 2, text: "Chacun des réglages qui adaptent l'effort du moteur ou du cycliste à l'allure." }
  plainEtymology: Vient du mot « vite ».
  etymology: Dérivé de « vite », autrefois adjectif, dont l'origine est incertaine.
  synonyms: [rapidité, allure, célérité]
  childSynonyms: [rapidité]
  family: [vite]

- headword: vivant
  partOfSpeech: adjective
  minLevel: 1
  forms: [vivante]
  levels:
    1: Qui n'est pas mort, comme un poisson qui nage ou une plante qui pousse.
    2: Qui est en vie.
    3: Doué de vie, capable de se nourrir, de croître et de se reproduire.
    4: Qui possède la vie et la manifeste, par opposition à ce qui est mort ou inerte.
    5: En vie ; au figuré, animé ou toujours en usage. A remplacé au sens propre « vif », qui ne le garde que dans des tours comme « mort ou vif ».
    6: En biologie, qualifie un être formé d'une ou de plusieurs cellules, qui se maintient en échangeant matière et énergie avec son milieu.
    7: Participe de « vivre », opposé d'abord aux morts, puis à la matière brute ; substantivé, il tend dans la science contemporaine à remplacer « la vie », jugée trop métaphysique.
  childExample: Ce crabe bouge encore, il est vivant !
  example: Tout être vivant est constitué d'au moins une cellule.
  otherSenses:
    - { minLevel: 2, text: "Plein d'animation, comme un quartier ou un récit." }
    - { minLevel: 2, text: "Se dit d'une langue que l'on parle encore aujourd'hui." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "« De son vivant », pendant sa vie." }
  plainEtymology: Vient du verbe « vivre ».
  etymology: Participe présent de « vivre », du latin vivere.
  etymons: [{ dictId: latin, headword: vivere, meaning: vivre }]
  synonyms: [animé, vif]
  family: [vivre, vie, survivant]

- headword: vivre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Respirer, manger et grandir, comme le font les gens et les animaux.
    2: Être en vie.
    3: Accomplir les fonctions d'un organisme, de la naissance à la mort ; mener une certaine existence.
    4: Être en vie et, au sens fort, profiter pleinement de ce que l'existence peut offrir.
    5: Être animé ; au figuré, durer dans les mémoires ; transitivement, éprouver. Souvent opposé à « exister » ou à « végéter » comme la plénitude au simple fait d'être.
    6: Dans la biologie d'Aristote, posséder au moins l'une des puissances de l'âme, se nourrir, sentir, se mouvoir ou penser, la première suffisant aux plantes.
    7: Être en vie, mais aussi, dès le latin, subsister et se conduire ; de là les « vivres », qui nourrissent, et le « savoir-vivre », qui règle les manières.
  childExample: Une tortue peut vivre plus de cent ans.
  example: Malgré les épreuves, elle n'a rien perdu de sa joie de vivre.
  otherSenses:
    - { minLevel: 1, text: "Habiter quelque part." }
    - { minLevel: 2, text: "Connaître soi-même un événement, une aventure." }
    - { minLevel: 3, text: "Tirer ses ressources de quelque chose." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Au pluriel, provisions de nourriture." }
  plainEtymology: Vient du latin « vivere », qui avait le même sens.
  etymology: Du latin vivere, « être en vie, subsister ».
  etymons: [{ dictId: latin, headword: vivere, meaning: vivre }]
  synonyms: [exister, subsister]
  family: [vie, vivant, survivre, revivre]

- headword: voie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🛤️
  levels:
    1: Chemin fait pour passer, comme une route pour les voitures ou des rails pour le train.
    2: Tout chemin aménagé pour aller d'un lieu à un autre.
    3: Parcours terrestre, maritime ou aérien servant à la circulation.
    4: Passage tracé d'avance, qui mène à un but et engage celui qui l'emprunte.
    5: Axe de circulation ; au figuré, orientation d'une vie ou moyen d'agir. Terme générique et abstrait, qui englobe « rue », « route » et « canal ».
    6: En archéologie, route romaine construite et jalonnée de bornes milliaires, souvent nommée d'après le magistrat qui l'ouvrit, telle l'Appienne.
    7: Héritier du nom latin de la route, le mot a cédé l'usage concret à « chemin » et prospéré dans l'abstrait, des desseins de Dieu aux recours du plaideur.
  childExample: Il est interdit de marcher sur la voie ferrée.
  example: Toute manifestation sur la voie publique doit être déclarée.
  otherSenses:
    - { minLevel: 2, text: "Partie d'une route prévue pour une seule file de véhicules." }
    - { minLevel: 3, text: "Direction que l'on donne à sa vie, ou moyen d'atteindre un but." }
    - { minLevel: 3, text: "Conduit du corps, par où passent par exemple l'air ou les aliments." }
    - { minLevel: 3, text: "« En voie de », en train d'évoluer vers." }
  plainEtymology: Vient du latin « via », qui veut dire « route ».
  etymology: Du latin via, « route, chemin », et au figuré « moyen ».
  etymons: [{ dictId: latin, headword: via, meaning: route }]
  synonyms: [chemin, route, passage]
  family: [voyage, convoi, envoyer, dévoyer]

- headword: voir
  partOfSpeech: verb
  minLevel: 1
  emoji: 👁️
  levels:
    1: Découvrir avec tes yeux les formes et les couleurs autour de toi.
    2: Remarquer quelque chose grâce à ses yeux.
    3: Percevoir par les yeux ; être le témoin ou le spectateur de quelque chose.
    4: Recevoir l'image des choses, même sans le vouloir, avec le sentiment d'une certitude immédiate.
    5: Percevoir par la vue ; au figuré, comprendre. Exprime un résultat, tandis que « regarder » exprime l'acte volontaire de diriger les yeux.
    6: En neurosciences, construire une représentation des objets à partir des signaux de la rétine, que des aires corticales spécialisées analysent en formes, couleurs et mouvements.
    7: Verbe de la perception visuelle, issu d'une racine indo-européenne qui dit aussi le savoir ; le grec en a tiré οἶδα, « je sais », et le nom de l'idée.
  childExample: Allume la lumière, je ne peux rien voir dans le noir.
  example: Ces bactéries sont trop petites pour qu'on puisse les voir à l'œil nu.
  otherSenses:
    - { minLevel: 1, text: "Rencontrer quelqu'un, lui rendre visite." }
    - { minLevel: 2, text: "Comprendre ou imaginer." }
    - { minLevel: 3, text: "« N'avoir rien à voir », n'avoir aucun rapport." }
  plainEtymology: Vient du latin « videre », que l'on retrouve dans « vidéo ».
  etymology: Du latin videre, de même sens, par l'ancien français veoir.
  etymons: [{ dictId: latin, headword: videre, meaning: voir }]
  synonyms: [apercevoir, distinguer, discerner]
  family: [vue, revoir, prévoir, voyant, visible]

- headword: voisin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [voisine]
  levels:
    1: Personne qui habite juste à côté de chez toi.
    2: Personne qui habite ou qui est placée tout près d'une autre.
    3: Personne dont le logement ou la place se trouve à proximité immédiate.
    4: Celui que le hasard du lieu rend proche, et avec qui se nouent entraide ou querelles.
    5: Habitant d'à côté ; par extension, peuple limitrophe. Sa proximité est spatiale, celle du « proche » affective et celle du « prochain » morale.
    6: En droit civil, occupant d'un fonds proche d'un autre, qui répond même sans faute des troubles excédant les inconvénients normaux de cette proximité.
    7: Proprement l'habitant du même bourg ou du même quartier, vicus ; le mot est passé de l'appartenance commune à la proximité, puis à la ressemblance.
  childExample: Mon ballon est tombé dans le jardin du voisin.
  example: Mon voisin de palier arrose mes plantes en mon absence.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui est situé tout près." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui ressemble beaucoup à autre chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « du même village ».
  etymology: Du latin vicinus, dérivé de vicus, « quartier, bourg ».
  etymons: [{ dictId: latin, headword: vicinus, meaning: voisin }, { dictId: latin, headword: vicus, meaning: quartier }]
  family: [voisinage, avoisiner, avoisinant]

- headword: voiture
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚗
  levels:
    1: Machine à quatre roues, avec un moteur et un volant, pour rouler sur la route.
    2: Véhicule à moteur qui transporte quelques personnes.
    3: Véhicule automobile à quatre roues destiné au transport d'un petit nombre de passagers.
    4: Moyen de transport individuel, signe d'indépendance et de rang social, contesté pour ses nuisances.
    5: Véhicule sur roues, aujourd'hui surtout motorisé. Le mot est d'usage courant, tandis qu'« automobile » appartient plutôt à l'industrie et à l'administration.
    6: Véhicule de transport de personnes. La terminologie ferroviaire réserve ce nom au matériel pour voyageurs, le wagon étant destiné aux marchandises.
    7: Le mot a d'abord signifié le transport et le chargement, sens conservé en droit commercial ; il a nommé ensuite le véhicule attelé, puis l'automobile à la fin du XIXe siècle.
  childExample: Maman gare la voiture dans le garage.
  example: Sitôt son permis obtenu, il s'est acheté une voiture d'occasion à cinq portes.
  otherSenses:
    - { minLevel: 2, text: "Partie d'un train où s'installent les voyageurs." }
    - { minLevel: 2, text: "Autrefois, véhicule tiré par des chevaux." }
  plainEtymology: Vient d'un mot latin qui veut dire « transport ».
  etymology: Du latin vectura, « transport », dérivé de vehere, « transporter ».
  etymons: [{ dictId: latin, headword: vectura, meaning: transport }, { dictId: latin, headword: vehere, meaning: transporter }]
  synonyms: [automobile, auto, véhicule]
  family: [voiturier, voiturette, covoiturage]

- headword: voix
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🗣️
  levels:
    1: Le son qui sort de ta bouche quand tu parles ou que tu chantes.
    2: Ensemble des sons que l'on produit en parlant, en chantant ou en criant.
    3: Son produit par la vibration des cordes vocales sous l'effet du souffle.
    4: Son propre à chaque personne, qui la fait reconnaître et trahit ses émotions.
    5: Son émis par le larynx ; au figuré, appel intérieur ou opinion exprimée. Elle est la matière sonore dont la « parole » est l'usage articulé.
    6: En phonétique, onde produite par l'oscillation des plis vocaux, dont la fréquence fondamentale fixe la hauteur et que les cavités du conduit vocal filtrent.
    7: Son des êtres animés, qu'Aristote distingue du discours propre à l'homme ; de l'avis donné tout haut dans l'assemblée, le mot est passé au suffrage, même écrit et secret.
  childExample: Parle à voix basse, le bébé dort.
  example: Victime d'une extinction de voix, le ténor a annulé son récital.
  otherSenses:
    - { minLevel: 2, text: "Vote d'une personne dans une élection." }
    - { minLevel: 3, text: "Forme du verbe, active ou passive, selon que le sujet fait ou subit l'action." }
  plainEtymology: Vient du latin « vox », de la même famille que « vocal ».
  etymology: Du latin vox, « voix, parole », par son accusatif vocem.
  etymons: [{ dictId: latin, headword: vox, meaning: voix }]
  family: [vocal, voyelle, porte-voix, vocalise]

- headword: vol
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que fait l'oiseau ou l'avion quand il avance dans le ciel.
    2: Déplacement dans l'air d'un animal ou d'un appareil.
    3: Mode de locomotion aérienne des oiseaux, des insectes et des aéronefs.
    4: Mouvement soutenu dans les airs, image de liberté, de rapidité et d'élévation.
    5: Déplacement aérien, dont l'« envol » n'est que le début ; par métonymie, groupe d'oiseaux ; au figuré, fuite du temps ou hauteur de l'esprit.
    6: En aérodynamique, déplacement dans l'air où une portance compense le poids ; chez les oiseaux, il est dit battu, plané ou stationnaire.
    7: Nom du déplacement ailé et de la chasse au faucon ; à la suite du verbe, il a pris le sens de soustraction frauduleuse, réduisant « larcin » aux menus méfaits.
  childExample: L'hirondelle attrape des moucherons en plein vol.
  example: Le refuge n'est qu'à trois kilomètres à vol d'oiseau.
  otherSenses:
    - { minLevel: 1, text: "Action de prendre ce qui appartient à quelqu'un d'autre, sans en avoir le droit." }
    - { minLevel: 2, text: "Trajet en avion." }
    - { minLevel: 3, text: "Groupe d'oiseaux qui se déplacent ensemble dans le ciel." }
  plainEtymology: Vient du verbe « voler ».
  etymology: Tiré de « voler », du latin volare, « se déplacer dans l'air ».
  etymons: [{ dictId: latin, headword: volare, meaning: voler dans l'air }]
  synonyms: [envol, essor]
  family: [voler, envol, survol, volière]

- headword: voler
  partOfSpeech: verb
  minLevel: 1
  emoji: 🕊️
  levels:
    1: Avancer dans le ciel, comme un oiseau ou un avion.
    2: Se déplacer dans l'air sans toucher le sol.
    3: Se soutenir et se mouvoir dans l'air au moyen d'ailes ou d'un appareil.
    4: Évoluer dans les airs, avec une aisance qui semble affranchie de la pesanteur.
    5: Se mouvoir dans l'air ; au figuré, accourir très vite. Terme générique, que précisent « planer », sans battement, et « voleter », à petits coups d'ailes.
    6: En mécanique des fluides, se maintenir dans l'atmosphère grâce à la portance d'une aile, qui dévie l'air vers le bas et en reçoit une force opposée.
    7: Se déplacer dans l'air. Employé transitivement pour le faucon qui chasse sa proie, le verbe a pris au XVIe siècle le sens de dérober, évinçant rober et embler.
  childExample: L'oisillon bat des ailes pour apprendre à voler.
  example: Bien qu'elle ait des ailes, l'autruche est incapable de voler.
  otherSenses:
    - { minLevel: 1, text: "Prendre ce qui appartient à quelqu'un d'autre, sans sa permission, pour le garder." }
    - { minLevel: 3, text: "Faire payer trop cher un client." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller dans les airs ».
  etymology: Du latin volare, « se déplacer dans l'air » ; le sens de « dérober » vient de la chasse au faucon.
  etymons: [{ dictId: latin, headword: volare, meaning: voler dans l'air }]
  synonyms: [planer, voltiger, voleter]
  family: [vol, envoler, survoler, volant, voleur]

- headword: voleur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [voleuse]
  levels:
    1: Personne qui prend en cachette les affaires des autres pour les garder.
    2: Personne qui prend ce qui ne lui appartient pas.
    3: Personne qui s'empare du bien d'autrui par ruse ou par force.
    4: Celui qui dérobe, une fois ou par métier ; le mot sert aussi d'accusation contre tout profiteur.
    5: Celui qui dérobe et, par hyperbole, marchand trop cher. Il prend lui-même la chose, alors que l'« escroc » se la fait remettre.
    6: En droit pénal, auteur de la soustraction frauduleuse d'une chose appartenant à autrui ; la violence, l'effraction ou l'usage d'une arme aggravent sa peine.
    7: D'abord chasseur au faucon, le mot a supplanté « larron » pour nommer celui qui dérobe ; Rimbaud le retourne en éloge du poète, nouveau Prométhée ravissant le feu.
  childExample: Un voleur est parti avec mon vélo !
  example: Un voleur à la tire lui a subtilisé son portefeuille dans le métro.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui a l'habitude de dérober." }
  plainEtymology: Vient de « voler », qui se disait du faucon attrapant sa proie dans les airs.
  etymology: Dérivé de « voler », du latin volare, par l'intermédiaire du vocabulaire de la fauconnerie.
  etymons: [{ dictId: latin, headword: volare, meaning: voler dans l'air }]
  synonyms: [cambrioleur, brigand, larron]
  family: [voler, vol, antivol]

- headword: voter
  partOfSpeech: verb
  minLevel: 2
  emoji: 🗳️
  levels:
    1: Montrer ton choix en levant la main ou en mettant un papier dans une boîte.
    2: Donner son avis dans une élection ou pour une décision prise à plusieurs.
    3: Exprimer son suffrage pour élire quelqu'un ou trancher une question.
    4: Prendre part à une décision collective, acte tenu à la fois pour un droit et pour un devoir civique.
    5: Donner sa voix ; transitivement, adopter un texte. Désigne l'acte de chacun, alors qu'« élire » désigne le résultat obtenu par tous.
    6: En théorie du choix social, exprimer une préférence qu'une règle agrège à celles des autres ; Condorcet a montré que la majorité peut alors se contredire.
    7: Parent de « vœu », connu des chapitres religieux, le verbe doit son essor politique au modèle parlementaire anglais et aux assemblées de la Révolution.
  childExample: Nous allons voter pour élire le délégué de la classe.
  example: Les Françaises ont pu voter pour la première fois en 1945.
  otherSenses:
    - { minLevel: 3, text: "Adopter une loi ou un budget à la majorité des voix." }
  plainEtymology: Vient, par l'anglais, d'un mot latin qui veut dire « vœu ».
  etymology: De l'anglais to vote, qui remonte au latin votum, « vœu ».
  etymons: [{ dictId: latin, headword: votum, meaning: vœu }]
  synonyms: [se prononcer]
  family: [vote, votant, votation]

- headword: vouloir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avoir très envie d'une chose et la demander, comme un jouet dans un magasin.
    2: Avoir envie de quelque chose ou être décidé à le faire.
    3: Avoir l'intention ferme de faire ou d'obtenir quelque chose.
    4: Tendre consciemment vers un but, avec une détermination qui peut aller jusqu'à l'exigence.
    5: Se déterminer pour une fin ; au conditionnel, demander poliment. Engage à en prendre les moyens, alors qu'on peut « désirer » sans agir.
    6: En philosophie de l'action, se porter vers une fin que l'on fait sienne ; Descartes voit dans ce pouvoir de choisir une faculté plus étendue que l'entendement.
    7: Verbe de l'intention, refait sur l'irrégulier latin velle ; substantivé, il traduit chez Schopenhauer une poussée aveugle, à l'opposé du choix réfléchi de la tradition.
  childExample: Pardon, je t'ai bousculé sans le vouloir !
  example: À force de vouloir plaire à tout le monde, il ne contente personne.
  otherSenses:
    - { minLevel: 1, text: "« Vouloir bien », être d'accord." }
    - { minLevel: 1, text: "« Vouloir dire », avoir pour sens." }
    - { minLevel: 2, text: "« En vouloir à quelqu'un », rester fâché contre lui." }
  plainEtymology: Vient d'un verbe latin de la même famille que « volonté ».
  etymology: D'une forme populaire qui a remplacé le latin classique velle, de même sens.
  etymons: [{ dictId: latin, headword: velle, meaning: vouloir }]
  synonyms: [désirer, souhaiter, exiger]
  family: [volonté, volontaire, volontiers]

- headword: voyage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧳
  levels:
    1: Quand tu pars loin de chez toi avec ta valise, en train ou en avion.
    2: Déplacement vers un lieu assez éloigné.
    3: Fait de se rendre dans une région lointaine ; trajet et séjour que cela comporte.
    4: Déplacement au loin, vécu comme un dépaysement et une occasion de se former.
    5: Déplacement lointain ; au figuré, cours de la vie ou passage dans la mort. C'est une expérience, là où le « trajet » n'est qu'une distance à couvrir.
    6: En histoire littéraire, déplacement au loin et récit qui le rapporte, genre mêlant inventaire du monde et portrait de soi, de Jean de Léry à Nicolas Bouvier.
    7: Doublet de « viatique », le mot est passé des provisions de route à la route elle-même ; au Moyen Âge, il disait surtout le pèlerinage ou la croisade, non l'agrément.
  childExample: Nous faisons nos valises pour un grand voyage au Canada.
  example: Les jeunes mariés sont partis en voyage de noces à Venise.
  otherSenses:
    - { minLevel: 2, text: "Aller et retour que l'on fait pour transporter quelque chose." }
  plainEtymology: Vient d'un mot latin qui désignait les provisions pour la route.
  etymology: Du latin viaticum, « provisions de route », dérivé de via, « route ».
  etymons: [{ dictId: latin, headword: viaticum, meaning: provisions de route }, { dictId: latin, headword: via, meaning: route }]
  synonyms: [périple, déplacement, expédition]
  childSynonyms: [trajet]
  family: [voyager, voyageur, voyagiste, voie]

- headword: voyager
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Partir loin de sa maison pour découvrir d'autres endroits.
    2: Aller dans des régions ou des pays éloignés.
    3: Se déplacer sur de longues distances, pour son plaisir ou pour son métier.
    4: Parcourir le monde en s'exposant à d'autres mœurs, par curiosité ou par besoin d'évasion.
    5: Aller au loin, en fait ou en imagination ; pour une marchandise, être transportée. Suppose d'ordinaire un but, contrairement à « errer », et un retour, contrairement à « émigrer ».
    6: Dans la pédagogie humaniste, visiter des pays étrangers pour former son jugement au contact d'autrui, comme Montaigne le recommande dès l'enfance.
    7: Dérivé de « voyage » à la fin du Moyen Âge, le verbe dit un déplacement longtemps subi comme une épreuve, que le Grand Tour puis le chemin de fer changèrent en loisir.
  childExample: Plus tard, je veux voyager dans tous les pays du monde.
  example: Elle n'emporte qu'un petit sac, car elle aime voyager léger.
  plainEtymology: Vient du mot « voyage ».
  etymology: Dérivé de « voyage », du latin viaticum, « provisions de route ».
  etymons: [{ dictId: latin, headword: viaticum, meaning: provisions de route }]
  synonyms: [se déplacer, bourlinguer]
  childSynonyms: [se déplacer]
  family: [voyage, voyageur]

- headword: vrai
  partOfSpeech: adjective
  minLevel: 1
  forms: [vraie]
  levels:
    1: Qui n'est ni inventé ni faux, comme quand tu dis que le feu brûle.
    2: Qui correspond à ce qui existe ou à ce qui s'est passé.
    3: Conforme à la réalité, en parlant d'une affirmation ou d'un récit.
    4: Qui mérite d'être cru parce qu'il s'accorde avec les faits, même contre les apparences.
    5: Conforme aux faits ; avant le nom, digne de ce nom. Se distingue de « vraisemblable », qui ne demande que l'accord avec l'opinion commune.
    6: En logique classique, qualifie une proposition qui a l'une des deux valeurs possibles, celle que toute déduction valide transmet des prémisses à la conclusion.
    7: Conforme à ce qui est ; issu d'un dérivé populaire de verus, l'adjectif a éliminé l'ancien voir, de même sens, dont l'adverbe « voire » garde le souvenir.
  childExample: Les poules ont des dents, vrai ou faux ?
  example: Un tel salaire pour si peu d'heures, c'est trop beau pour être vrai.
  otherSenses:
    - { minLevel: 1, text: "Qui n'est pas une imitation." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Ce qui est conforme à la réalité, la vérité." }
  plainEtymology: Vient d'un mot latin de la même famille que « vérité ».
  etymology: D'un dérivé populaire du latin verus, de même sens, par l'ancien français verai.
  etymons: [{ dictId: latin, headword: verus, meaning: vrai }]
  synonyms: [exact, véridique, réel, authentique]
  childSynonyms: [exact, juste]
  family: [vraiment, vraisemblable, vérité]

- headword: vue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qui te permet de connaître les formes et les couleurs avec tes yeux.
    2: Celui des cinq sens qui fonctionne grâce aux yeux.
    3: Sens par lequel on perçoit la lumière, les couleurs, les formes et les distances.
    4: Faculté de voir, souvent tenue pour le sens le plus sûr et le plus proche de l'intelligence.
    5: Faculté de voir ; par métonymie, ce que l'on découvre ; au figuré, opinion. Mot courant, là où « vision » désigne le processus physiologique ou l'apparition.
    6: En ophtalmologie, fonction sensorielle que l'on évalue par l'acuité, le champ visuel et la perception des couleurs, et qu'altèrent notamment les défauts de réfraction.
    7: Participe de « voir » devenu le nom du sens qu'Aristote dit préféré entre tous ; la langue classique l'étend au regard de l'esprit et, au pluriel, aux desseins.
  childExample: L'aigle a une très bonne vue, il repère une souris de loin.
  example: Louis Braille a perdu la vue dans sa petite enfance.
  otherSenses:
    - { minLevel: 1, text: "Paysage que l'on découvre depuis un endroit." }
    - { minLevel: 3, text: "Manière de concevoir les choses, comme dans « point de vue »." }
    - { minLevel: 3, text: "« En vue de », dans le but de." }
  plainEtymology: Vient du verbe « voir ».
  etymology: Participe passé féminin de « voir », du latin videre, employé comme nom.
  etymons: [{ dictId: latin, headword: videre, meaning: voir }]
  synonyms: [vision]
  family: [voir, entrevue, longue-vue, visuel]

- headword: week-end
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le samedi et le dimanche, quand il n'y a pas d'école.
    2: Les deux jours de repos qui terminent la semaine.
    3: Congé de fin de semaine, comprenant d'ordinaire le samedi et le dimanche.
    4: Pause hebdomadaire vouée aux loisirs et à la famille, attendue comme une délivrance.
    5: Congé du samedi et du dimanche et, par métonymie, court séjour d'agrément. Le Québec lui préfère « fin de semaine », qui évoque en France les derniers jours ouvrés.
    6: En sociologie des temps sociaux, repos collectif de deux jours issu de la « semaine anglaise », qui synchronise les loisirs et provoque des migrations hebdomadaires.
    7: Emprunté à l'anglais au début du XXe siècle comme usage mondain, le mot s'est répandu avec le samedi chômé, absorbant le dimanche religieux dans un temps de loisir.
  childExample: Vendredi soir, l'école est finie et le week-end commence.
  example: Le lundi étant férié, nous profiterons d'un week-end de trois jours.
  plainEtymology: Vient de deux mots anglais qui veulent dire « semaine » et « fin ».
  etymology: Emprunté à l'anglais weekend, de week, « semaine », et end, « fin ».
  synonyms: [fin de semaine]

- headword: zone
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Morceau d'un endroit, comme le coin de la plage où l'on peut se baigner.
    2: Partie d'un espace qui a ses limites et son usage.
    3: Portion de territoire ou de surface distinguée par un caractère ou un règlement particulier.
    4: Étendue découpée selon un critère technique ou administratif, souvent perçue comme impersonnelle.
    5: Espace délimité ; au figuré, domaine aux contours incertains. Un seul critère suffit à la définir, tandis que la « région » possède une identité d'ensemble.
    6: En géographie, bande du globe comprise entre deux latitudes et définie par son climat ; en urbanisme, secteur soumis aux mêmes règles d'occupation du sol.
    7: « Ceinture » en grec, puis bande de la sphère terrestre ; les terrains inconstructibles entourant les fortifications de Paris, couverts de baraques, lui ont donné son sens de marge misérable.
  childExample: Les bouées jaunes marquent la zone où l'on peut se baigner.
  example: L'usine s'est installée dans la zone industrielle.
  otherSenses:
    - { minLevel: 4, register: familiar, text: "Quartier pauvre et délaissé, à la périphérie d'une ville." }
  plainEtymology: Vient d'un mot grec qui veut dire « ceinture ».
  etymology: Du latin zona, emprunté au grec ζώνη, « ceinture ».
  etymons: [{ dictId: latin, headword: zona, meaning: ceinture }, { dictId: greek, headword: ζώνη, meaning: ceinture }]
  synonyms: [secteur, espace, région, aire]
  family: [zonage, zonal]
