- headword: précaire
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui peut tomber ou s'arrêter à tout moment, comme un château de cartes.
    2: Qui est fragile et dont on ne sait pas si cela va durer.
    3: Dont la durée et la stabilité ne sont pas assurées.
    4: Qui reste à la merci des circonstances et interdit de compter sur l'avenir.
    5: Sans garantie de durée, qu'il s'agisse de santé, de paix ou d'emploi. Le « provisoire » a une fin prévue ; ici, elle peut survenir n'importe quand.
    6: En droit, qualifie une occupation révocable à tout moment, ou la détention de celui qui, comme le locataire, devra restituer la chose.
    7: En droit romain, c'est ce qu'on obtient par prière et que le concédant reprend à son gré ; l'instabilité que dit le mot fut d'abord une dépendance.
  childExample: Ma tour de cubes est en équilibre précaire, elle risque de tomber.
  example: Après des années d'emploi précaire, elle signe enfin un contrat à durée indéterminée.
  plainEtymology: Vient d'un mot latin qui veut dire « obtenu en priant », donc jamais sûr.
  etymology: Du latin precarius, « obtenu par prière », de la famille de precari, « prier ».
  etymons: [{ dictId: latin, headword: precarius, meaning: obtenu par prière }, { dictId: latin, headword: precari, meaning: prier }]
  synonyms: [instable, incertain, fragile]
  childSynonyms: [fragile]
  family: [précarité, précariser, précairement]
- headword: précarité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Vivre sans être sûr d'avoir encore un travail ou une maison demain.
    2: Situation fragile, où l'on risque de perdre ce qu'il faut pour vivre.
    3: État de ce qui n'offre aucune garantie de durée, en particulier l'emploi, le revenu ou le logement.
    4: Insécurité des conditions de vie, où le moindre imprévu peut faire basculer dans la misère.
    5: Fragilité d'une situation. La « pauvreté » se mesure au niveau des ressources ; elle tient à leur incertitude, qui empêche tout projet.
    6: Absence d'une ou de plusieurs des sécurités nécessaires à l'exercice des droits, selon le rapport Wresinski de 1987 ; Robert Castel la relie à l'effritement du salariat.
    7: Dite d'abord d'une possession révocable ou de la condition mortelle, cette instabilité est devenue, à la fin du XXe siècle, une catégorie centrale de la question sociale française.
  childExample: Sans travail fixe ni logement sûr, cette famille vit dans la précarité.
  example: La multiplication des contrats courts aggrave la précarité de l'emploi.
  plainEtymology: Vient de « précaire », qui veut dire « fragile, pas sûr ».
  etymology: Dérivé savant de précaire, du latin precarius, « obtenu par prière ».
  etymons: [{ dictId: latin, headword: precarius, meaning: obtenu par prière }]
  synonyms: [instabilité, fragilité, insécurité]
  family: [précaire, précariser, précarisation]
- headword: précepte
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Une phrase qui apprend comment bien agir, comme « partage avec celui qui n'a rien ».
    2: Règle de conduite enseignée par un maître, un sage ou une religion.
    3: Formule qui énonce une règle à suivre en morale, en religion ou dans un art.
    4: Règle brève que l'on reçoit d'une autorité respectée et que l'on garde en mémoire pour se guider.
    5: Enseignement à valeur de prescription. La « maxime » peut être choisie par soi-même, l'« ordre » ne vaut qu'une fois ; lui est transmis et général.
    6: En théologie morale, commandement qui oblige tous les fidèles, par opposition aux conseils évangéliques, comme la pauvreté, proposés à ceux qui visent la perfection.
    7: Sénèque distinguait ces règles particulières des principes qui les fondent ; Descartes emploie encore le mot pour les quatre règles de sa méthode.
  childExample: Le vieux sage enseigne ce précepte à ses élèves, « écoute avant de parler ».
  example: « Aime ton prochain comme toi-même » est un précepte biblique.
  plainEtymology: Vient d'un mot latin qui veut dire « leçon, règle ».
  etymology: Du latin praeceptum, « leçon, règle », de praecipere, « prescrire ».
  etymons: [{ dictId: latin, headword: praeceptum, meaning: règle }, { dictId: latin, headword: praecipere, meaning: prescrire }]
  synonyms: [règle, principe, commandement, maxime]
  childSynonyms: [règle]
  family: [précepteur, préceptorat]
- headword: précieux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 💎
  levels:
    1: Qui vaut très cher, comme l'or ou les diamants.
    2: Qui a une grande valeur et dont on prend grand soin.
    3: Qui est d'un grand prix, par sa rareté, sa matière ou sa beauté.
    4: Dont la valeur est telle qu'on redoute de le perdre, qu'elle soit marchande ou sentimentale.
    5: De grand prix, au propre comme au figuré. « Cher » et « coûteux » regardent la dépense ; cet adjectif, la valeur reconnue à la chose.
    6: De haute valeur ; la joaillerie a traditionnellement réservé le qualificatif à quatre pierres, diamant, rubis, saphir et émeraude, les autres gemmes étant dites fines.
    7: L'adjectif du grand prix fut appliqué vers 1650 à des femmes qui en donnaient à leur personne et à leur langage ; la satire, Molière en tête, en tira le sens d'affecté.
  childExample: L'or est un métal précieux.
  example: Le manuscrit le plus précieux de la bibliothèque est conservé dans un coffre.
  otherSenses:
    - { minLevel: 2, text: "Très utile ou très cher au cœur, comme une aide ou un ami." }
    - { minLevel: 4, text: "D'un raffinement excessif dans le langage ou les manières." }
  plainEtymology: Vient d'un mot latin de la famille de « prix ».
  etymology: Du latin pretiosus, « de grand prix », de pretium, « prix ».
  etymons: [{ dictId: latin, headword: pretiosus, meaning: de grand prix }, { dictId: latin, headword: pretium, meaning: prix }]
  synonyms: [inestimable, de valeur]
  family: [précieusement, préciosité, prix]
  forms: [précieuse]
- headword: précis
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui dit exactement les choses, comme « à huit heures dix » au lieu de « ce matin ».
    2: Qui est net et détaillé, sans rien de vague.
    3: Qui ne laisse place à aucune incertitude ni approximation.
    4: Nettement délimité, de sorte qu'on ne puisse ni confondre ni interpréter à sa guise.
    5: Déterminé avec netteté. « Exact » signifie conforme à la vérité ; un renseignement peut être très détaillé, donc mériter ce mot, et pourtant faux.
    6: Sans flou ; en sciences, se dit couramment d'un instrument dont les mesures sont peu dispersées, qualité que la métrologie nomme fidélité et distingue de la justesse.
    7: Le latin signifiait « coupé court » ; l'idée de retrancher le superflu a donné celle de netteté pour l'adjectif, celle d'abrégé pour le nom.
  childExample: Sur la carte, une croix marque l'endroit précis où est caché le trésor.
  example: Votre signalement est trop vague, pourriez-vous être plus précis ?
  otherSenses:
    - { minLevel: 2, text: "Exécuté avec adresse et sûreté, en parlant d'un geste ou d'un tir." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Ouvrage qui expose brièvement l'essentiel d'une matière." }
  plainEtymology: Vient d'un mot latin qui veut dire « coupé net ».
  etymology: Du latin praecisus, « coupé, abrégé », de praecidere, « trancher ».
  etymons: [{ dictId: latin, headword: praecisus, meaning: coupé }, { dictId: latin, headword: praecidere, meaning: trancher }]
  synonyms: [exact, net, détaillé]
  family: [précision, préciser, précisément, imprécis]
  forms: [précise]
- headword: préconiser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire ce qu'il vaut mieux faire, comme le docteur qui conseille de se reposer.
    2: Conseiller fortement une solution que l'on croit bonne.
    3: Recommander avec insistance une méthode, une mesure ou un remède.
    4: Proposer un moyen avec l'autorité de celui qui a étudié la question, sans pouvoir l'imposer.
    5: Recommander après examen. « Prescrire » oblige, « prôner » exalte une valeur ; ce verbe convient à l'expert qui désigne une solution.
    6: Recommander, dans la langue des rapports d'expertise ; le droit canonique l'a employé pour l'acte de proclamer en consistoire un évêque nommé.
    7: C'était l'office du crieur public ; de « proclamer », le verbe est passé à « vanter », puis, en perdant tout éclat de voix, à « recommander ».
  childExample: Contre ce gros rhume, le médecin va sûrement préconiser du repos.
  example: Dans leur rapport, les experts devraient préconiser une baisse de la vitesse autorisée.
  plainEtymology: Vient du nom latin du crieur qui annonçait les nouvelles dans la rue.
  etymology: Du latin tardif praeconizare, « proclamer », de praeco, « crieur public ».
  etymons: [{ dictId: latin, headword: praeconizare, meaning: proclamer }, { dictId: latin, headword: praeco, meaning: crieur public }]
  synonyms: [recommander, conseiller, prôner]
  childSynonyms: [conseiller]
  family: [préconisation]
- headword: précurseur
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Quelqu'un qui a une idée avant tout le monde, comme dessiner un avion avant qu'il en existe.
    2: Personne en avance sur son temps, qui ouvre la voie à d'autres.
    3: Personne dont les travaux annoncent et préparent une découverte ou un mouvement.
    4: Celui qui entrevoit ce que d'autres accompliront, et que l'on ne reconnaît souvent qu'après coup.
    5: Celui qui annonce une nouveauté. Le « prédécesseur » vient seulement avant, le « fondateur » établit ; lui prépare sans achever.
    6: Auteur censé avoir anticipé une idée ; en histoire des sciences, Canguilhem dénonce là une illusion rétrospective, qui arrache un penseur aux problèmes de son temps.
    7: Éclaireur dans l'armée romaine, il devient le titre de Jean-Baptiste annonçant le Christ ; le sens profane de devancier garde ce schéma de la promesse et de l'accomplissement.
  childExample: Avec ses dessins de machines volantes, Léonard de Vinci fut un précurseur de l'aviation.
  example: On tient Turner, mort en 1851, pour un précurseur de l'impressionnisme.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Se dit d'un signe qui annonce un événement proche." }
    - { minLevel: 6, text: "En chimie, substance à partir de laquelle une autre se forme." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui court devant ».
  etymology: Du latin praecursor, « éclaireur », de praecurrere, « courir devant ».
  etymons: [{ dictId: latin, headword: praecursor, meaning: éclaireur }, { dictId: latin, headword: praecurrere, meaning: courir devant }]
  synonyms: [pionnier, devancier, initiateur]
  family: [curseur, courir]
- headword: prédateur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🐆
  levels:
    1: Un animal qui en chasse d'autres pour les manger, comme le lion.
    2: Animal qui attrape des proies pour se nourrir.
    3: Être vivant qui capture et tue d'autres animaux pour s'en nourrir.
    4: Chasseur qui occupe un rang élevé dans la chaîne alimentaire et contribue à réguler les espèces dont il vit.
    5: Animal vivant de proies qu'il tue, à la différence du « charognard » ; au figuré, personne ou entreprise qui s'empare des plus faibles.
    6: En écologie, consommateur de proies vivantes ; dans le modèle de Lotka et Volterra, ses effectifs oscillent avec retard sur ceux de l'espèce qu'il chasse.
    7: Nom latin du pillard, il a été neutralisé par la zoologie pour désigner l'animal chasseur, avant de revenir aux hommes chargé d'une idée de férocité naturelle.
  childExample: Le renard est un prédateur qui chasse les lapins.
  example: Au sommet de la chaîne alimentaire, l'orque n'a aucun prédateur.
  otherSenses:
    - { minLevel: 4, text: "Personne ou entreprise qui profite sans scrupule de la faiblesse des autres." }
  plainEtymology: Vient d'un mot latin qui veut dire « pillard ».
  etymology: Du latin praedator, « pillard », de praeda, « butin, proie ».
  etymons: [{ dictId: latin, headword: praedator, meaning: pillard }, { dictId: latin, headword: praeda, meaning: butin }]
  synonyms: [chasseur]
  family: [prédation, proie, déprédation]
  forms: [prédatrice]
- headword: préfixe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Un petit morceau ajouté au début d'un mot, comme « re » dans « refaire ».
    2: Élément que l'on place au début d'un mot pour en changer le sens.
    3: Élément placé devant un radical pour former un mot dérivé.
    4: Particule initiale qui exprime par exemple la négation ou la répétition, et dont la forme peut s'adapter au radical.
    5: Affixe antéposé à une base. À la différence du « suffixe », il modifie le sens sans changer, en général, la classe grammaticale.
    6: En morphologie, morphème lié qui précède la base ; sa frontière avec la préposition et l'élément de composition reste discutée, comme pour « sur » ou « contre ».
    7: Ces éléments initiaux sont souvent d'anciens adverbes soudés au verbe ; la langue d'Homère, où ils demeurent séparables, conserve un état antérieur à cette fusion.
  childExample: Dans « défaire », le préfixe « dé » est placé avant « faire ».
  example: Le préfixe « in- » devient « il- » dans « illisible ».
  otherSenses:
    - { minLevel: 4, text: "Chiffres à composer au début d'un numéro de téléphone." }
  plainEtymology: Vient d'un mot latin qui veut dire « fixé devant ».
  etymology: Du latin praefixus, participe de praefigere, « fixer devant ».
  etymons: [{ dictId: latin, headword: praefigere, meaning: fixer devant }]
  family: [préfixer, préfixation, suffixe, affixe]
- headword: préhistoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🦣
  levels:
    1: Le temps très lointain où les hommes taillaient des pierres et ne savaient pas encore écrire.
    2: Longue période qui va des premiers humains à l'invention de l'écriture.
    3: Période du passé humain antérieure à l'écriture, comprenant notamment le Paléolithique et le Néolithique.
    4: Immense durée de l'humanité connue par ses seuls vestiges matériels, et dont la fin varie selon les régions.
    5: Temps humains d'avant les textes ; au figuré, tout premiers débuts. La « protohistoire » concerne des peuples sans écriture, contemporains de ceux qui écrivent.
    6: Passé humain sans archives écrites, et discipline qui l'étudie par la stratigraphie, les datations physiques et la reconstitution des gestes techniques, chère à Leroi-Gourhan.
    7: L'idée d'un âge antérieur à toute mémoire écrite s'impose après 1859, quand les silex de Boucher de Perthes font admettre que l'homme côtoya des espèces disparues.
  childExample: Pendant la préhistoire, les hommes chassaient le mammouth.
  example: Les peintures de Lascaux comptent parmi les chefs-d'œuvre de la préhistoire.
  plainEtymology: Vient de « pré », qui veut dire « avant », et de « histoire ».
  etymology: Formé au XIXe siècle de pré- et d'histoire, du latin historia, lui-même du grec ἱστορία, « enquête ».
  etymons: [{ dictId: latin, headword: historia, meaning: récit }, { dictId: greek, headword: ἱστορία, meaning: enquête }]
  family: [préhistorique, préhistorien, histoire]
- headword: préjugé
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Une idée qu'on se fait de quelqu'un avant même de lui avoir parlé.
    2: Avis tout fait, que l'on adopte sans avoir vérifié.
    3: Opinion formée d'avance, sans examen, souvent sous l'influence du milieu.
    4: Croyance héritée, généralement défavorable, qui se prend pour une évidence et résiste aux démentis.
    5: Jugement antérieur à l'expérience. Le « stéréotype » est une image simplifiée, la « discrimination » un acte ; lui est l'attitude qui mène de l'un à l'autre.
    6: En psychologie sociale, attitude hostile envers une personne du seul fait de son groupe ; selon Allport, le contact coopératif entre égaux la réduit.
    7: Décision antérieure dans la langue du droit, il devient l'opinion sans examen que combattent les Lumières, avant que Gadamer ne le réhabilite comme condition de toute compréhension.
  childExample: Croire que les filles jouent mal au foot, c'est un préjugé.
  example: Un préjugé tenace lui faisait mépriser des gens qu'il n'avait jamais rencontrés.
  plainEtymology: Vient de « pré », qui veut dire « avant », et de « juger ».
  etymology: Participe substantivé de préjuger, adaptation du latin praejudicare, « juger d'avance ».
  etymons: [{ dictId: latin, headword: praejudicare, meaning: juger d'avance }]
  synonyms: [a priori, idée reçue, parti pris]
  family: [préjuger, juger, jugement]
- headword: préméditer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Préparer un mauvais coup dans sa tête, longtemps avant de le faire.
    2: Décider et préparer à l'avance une action, souvent mauvaise.
    3: Mûrir un projet par la réflexion avant de l'exécuter.
    4: Calculer de sang-froid un acte qui, dès lors, ne peut plus s'excuser par l'emportement.
    5: Concevoir d'avance, le plus souvent en mauvaise part. « Projeter » est neutre, « comploter » suppose des complices ; ce verbe se contente d'une délibération solitaire.
    6: En droit pénal, former avant l'action le dessein de commettre une infraction déterminée ; cette circonstance fait du meurtre un assassinat.
    7: Réfléchir d'avance était chez les stoïciens un exercice de sagesse, appliqué aux maux à venir ; l'usage judiciaire a tourné le verbe vers le mal qu'on s'apprête à faire.
  childExample: Le renard a passé trois nuits à préméditer son attaque du poulailler.
  example: L'achat de l'arme un mois plus tôt prouve qu'il a eu le temps de préméditer son crime.
  plainEtymology: Vient d'un mot latin qui veut dire « réfléchir à l'avance ».
  etymology: Du latin praemeditari, de prae, « avant », et meditari, « réfléchir ».
  etymons: [{ dictId: latin, headword: praemeditari, meaning: réfléchir d'avance }, { dictId: latin, headword: meditari, meaning: réfléchir }]
  synonyms: [calculer, projeter, préparer]
  childSynonyms: [préparer]
  family: [préméditation, méditer]
- headword: prémices
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Les tout premiers signes d'une chose, comme les bourgeons au début du printemps.
    2: Premiers moments de quelque chose qui commence.
    3: Premières manifestations d'un phénomène ; le mot ne s'emploie qu'au pluriel.
    4: Débuts encore discrets, dans lesquels on lit déjà la promesse de la suite.
    5: Au propre, premiers fruits ; au figuré, commencements. L'homophone « prémisses » désigne les propositions d'où part un raisonnement.
    6: En histoire des religions, premiers produits de la terre ou du troupeau, offerts à la divinité avant que les hommes puissent consommer le reste.
    7: De l'offrande des premiers fruits, la langue classique a tiré l'image des débuts heureux d'un règne ou d'un talent ; on le dit désormais aussi d'une crise.
  childExample: Les premiers bourgeons sont les prémices du printemps.
  example: On devine dans ces vers d'écolier les prémices d'un grand talent.
  otherSenses:
    - { minLevel: 5, text: "Dans l'Antiquité, premiers fruits d'une récolte, offerts aux dieux." }
  plainEtymology: Vient d'un mot latin qui veut dire « premiers fruits ».
  etymology: Du latin primitiae, « premiers fruits », de primus, « premier ».
  etymons: [{ dictId: latin, headword: primitiae, meaning: premiers fruits }, { dictId: latin, headword: primus, meaning: premier }]
  synonyms: [début, commencement]
  family: [premier, primeur]
- headword: prémisse
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Une phrase de départ, comme « tous les chats miaulent », qui permet de dire ensuite « donc le mien aussi ».
    2: Idée dont on part pour arriver à une conclusion.
    3: Chacune des propositions d'un raisonnement dont on tire la conclusion.
    4: Affirmation initiale, parfois sous-entendue, dont la fausseté suffit à ôter sa force à un argument bien construit.
    5: Proposition d'où l'on déduit une conséquence ; à la différence de l'« axiome », elle n'est première que dans un argument donné, et peut conclure le précédent.
    6: Dans le syllogisme, chacune des deux propositions, la majeure et la mineure, qui partagent le moyen terme ; la validité de l'inférence ne dépend pas de leur vérité.
    7: Cette proposition « envoyée devant » traduit chez les scolastiques la protasis d'Aristote ; Lewis Carroll a montré qu'on régresse à l'infini si l'on traite la règle d'inférence comme l'une d'elles.
  childExample: « Tous les oiseaux volent » est une prémisse fausse, donc ta conclusion sur l'autruche ne tient pas.
  example: « Tous les hommes sont mortels » est la prémisse majeure de ce syllogisme.
  plainEtymology: Vient d'un mot latin qui veut dire « mise en avant ».
  etymology: Du latin scolastique praemissa, « proposition mise en avant », de praemittere, « envoyer devant ».
  etymons: [{ dictId: latin, headword: praemittere, meaning: envoyer devant }]
- headword: prérogative
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Un droit qu'on a grâce à son rôle, comme l'arbitre, qui est le seul à siffler.
    2: Droit réservé à une personne à cause de sa fonction.
    3: Pouvoir ou avantage attaché exclusivement à une fonction ou à un rang.
    4: Droit propre à une autorité, qu'elle défend jalousement contre tout empiètement.
    5: Attribut exclusif d'une charge et, au figuré, d'une espèce. Le « privilège » déroge à la règle commune ; elle découle normalement de la fonction.
    6: En droit administratif, moyen d'action refusé aux particuliers et reconnu à la puissance publique, comme exproprier ou décider unilatéralement.
    7: À Rome, c'était la centurie appelée à voter la première, dont le choix valait présage ; de cette priorité est né le sens de droit réservé.
  childExample: Lui seul peut donner un carton rouge, c'est la prérogative de l'arbitre.
  example: Le droit de grâce est une prérogative du chef de l'État.
  plainEtymology: Vient d'un mot latin qui désignait le groupe appelé à voter en premier.
  etymology: Du latin praerogativa, « centurie qui vote la première », de prae, « avant », et rogare, « interroger ».
  etymons: [{ dictId: latin, headword: praerogativa, meaning: centurie votant la première }, { dictId: latin, headword: rogare, meaning: interroger }]
  synonyms: [apanage, attribution, privilège]
  childSynonyms: [droit]
- headword: présage
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un signe qui, croit-on, annonce ce qui va arriver, comme un trèfle à quatre feuilles.
    2: Signe dans lequel on croit lire l'avenir.
    3: Fait interprété comme l'annonce d'un événement heureux ou malheureux.
    4: Incident, souvent anodin, auquel l'espoir ou la crainte prête une valeur d'avertissement.
    5: Signe de l'avenir et, par métonymie, conjecture qu'on en tire. Il se lit dans les choses, tandis que le « pressentiment » s'éprouve en soi.
    6: Dans la religion romaine, signe annonciateur, parole fortuite ou vol d'oiseau, que l'on pouvait accepter, récuser ou détourner par une formule.
    7: Le latin nommait d'abord le flair de qui sent d'avance, et Cicéron le rapproche de celui des chiens ; le mot a glissé de cette faculté au signe annonciateur.
  childExample: Les marins croyaient que voir un dauphin était un bon présage.
  example: Le peuple vit dans la comète un funeste présage.
  plainEtymology: Vient d'un mot latin qui veut dire « sentir à l'avance ».
  etymology: Du latin praesagium, « pressentiment », de praesagire, « deviner d'avance ».
  etymons: [{ dictId: latin, headword: praesagium, meaning: pressentiment }, { dictId: latin, headword: praesagire, meaning: deviner d'avance }]
  synonyms: [augure, signe]
  childSynonyms: [signe]
  family: [présager]
- headword: présager
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Annoncer ce qui va arriver, comme les nuages noirs annoncent la pluie.
    2: Être le signe de ce qui va se passer, ou le deviner.
    3: Annoncer un événement par des signes, ou le prévoir d'après eux.
    4: Faire entrevoir une suite probable, heureuse ou inquiétante, sans autoriser de certitude.
    5: Annoncer, quand le sujet est une chose ; conjecturer, quand c'est une personne. « Prédire » affirme, « prévoir » calcule ; ce verbe interprète des indices.
    6: Indiquer une évolution probable ; précédé de « laisser », il permet au pronostic médical ou économique d'avancer une hypothèse en l'attribuant aux faits eux-mêmes.
    7: Refait sur « présage » aux dépens de l'ancien « présagir », le verbe a suivi « augurer » hors de la divination, pour dire toute anticipation fondée sur des signes.
  childExample: Ces gros nuages noirs laissent présager un orage.
  example: Rien ne laissait présager un tel drame.
  plainEtymology: Vient de « présage », un signe qui annonce l'avenir.
  etymology: Dérivé de présage, du latin praesagium, de praesagire, « deviner d'avance ».
  etymons: [{ dictId: latin, headword: praesagium, meaning: pressentiment }, { dictId: latin, headword: praesagire, meaning: deviner d'avance }]
  synonyms: [annoncer, augurer, prévoir]
  childSynonyms: [annoncer]
  family: [présage]
- headword: préséance
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Le droit de passer devant les autres dans une cérémonie, comme la reine qui entre la première.
    2: Droit d'être placé avant les autres à cause de son rang.
    3: Droit de précéder quelqu'un dans une cérémonie officielle, fixé par l'usage ou le protocole.
    4: Priorité honorifique qui rend une hiérarchie visible et suscite de vives querelles d'amour-propre.
    5: Droit au rang supérieur et, au figuré, primauté d'une chose sur une autre. La « priorité » règle un ordre pratique ; elle, un ordre de dignité.
    6: Rang protocolaire ; en diplomatie, depuis le congrès de Vienne, il dépend, entre agents d'une même classe, de l'ancienneté dans le poste et non de la puissance des États.
    7: Ce droit de « siéger devant » obsède les Mémoires de Saint-Simon ; Norbert Elias a montré qu'à la cour, loin d'être futile, il constituait l'existence sociale.
  childExample: La reine entre la première, car elle a la préséance sur les duchesses.
  example: Le protocole place les ambassadeurs par ordre de préséance.
  plainEtymology: Vient de « pré », avant, et de « séance », qui voulait dire « droit de s'asseoir ».
  etymology: Composé de pré- et de séance, dérivé de seoir, du latin sedere, « être assis ».
  etymons: [{ dictId: latin, headword: sedere, meaning: être assis }]
  synonyms: [priorité, primauté]
  family: [séance, seoir]
- headword: préserver
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Garder à l'abri de ce qui abîme, comme un chapeau qui protège du soleil.
    2: Protéger quelqu'un ou quelque chose d'un mal.
    3: Mettre à l'abri d'un danger, d'une altération ou de la destruction.
    4: Maintenir intact, par des précautions, un bien que l'on sait fragile.
    5: Garantir d'un mal à venir. On « sauve » ce qui est déjà en danger, on « défend » contre une attaque ; ce verbe intervient en amont.
    6: Garder intact ; en éthique environnementale, soustraire la nature à l'exploitation, comme le voulait John Muir, par opposition à la conserver pour en user sagement.
    7: Tôt employé par les médecins pour « garantir de la contagion », le verbe se passe de plus en plus de nommer la menace et signifie alors maintenir en l'état.
  childExample: Pour préserver la nature, ne jetons rien dans la rivière.
  example: La grotte a été fermée au public afin de préserver ses peintures des moisissures.
  plainEtymology: Vient de mots latins qui veulent dire « garder à l'avance ».
  etymology: Du bas latin praeservare, de prae, « avant », et servare, « garder ».
  etymons: [{ dictId: latin, headword: praeservare, meaning: garder d'avance }, { dictId: latin, headword: servare, meaning: garder }]
  synonyms: [protéger, sauvegarder, garantir]
  childSynonyms: [protéger]
  family: [préservation, conserver]
- headword: présomptueux
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui se croit plus fort qu'il n'est, comme le lièvre sûr de battre la tortue.
    2: Qui a beaucoup trop confiance en ses capacités.
    3: Qui surestime ses forces ou son jugement.
    4: Qui tient le succès pour acquis avant l'épreuve, et s'expose ainsi à être démenti.
    5: Trop sûr de ses moyens. Le « prétentieux » veut en imposer aux autres ; lui s'abuse d'abord lui-même sur ce qu'il peut.
    6: Confiant au-delà du raisonnable ; la théologie le dit de qui attend le pardon sans repentir, péchant contre l'espérance à l'opposé du désespéré.
    7: Des deux sens de « présomption », conjecture et excès de confiance, l'adjectif n'a retenu que le second ; c'est le reproche que le Comte jette à Rodrigue dans Le Cid.
  childExample: Le lièvre présomptueux est si sûr de gagner qu'il fait la sieste.
  example: Il serait présomptueux de viser l'Everest après un seul stage d'escalade.
  plainEtymology: Vient d'un mot latin de la famille de « prendre d'avance ».
  etymology: Du bas latin praesumptuosus, qui remonte à praesumere, « prendre d'avance ».
  etymons: [{ dictId: latin, headword: praesumptuosus, meaning: trop confiant }, { dictId: latin, headword: praesumere, meaning: prendre d'avance }]
  synonyms: [prétentieux, outrecuidant, suffisant]
  childSynonyms: [prétentieux]
  family: [présomption, présumer, présomptueusement]
  forms: [présomptueuse]
- headword: pressentir
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Deviner qu'une chose va arriver sans savoir pourquoi, comme le chien avant l'orage.
    2: Avoir à l'avance l'impression que quelque chose va se produire.
    3: Prévoir confusément, par intuition plus que par raisonnement.
    4: Éprouver l'approche d'un événement, ou la présence d'une vérité, avant d'en avoir la moindre preuve.
    5: Saisir obscurément ce qui vient ou se cache. « Soupçonner » part d'indices et vise souvent une faute ; ce verbe relève de la sensibilité.
    6: Entrevoir sans démontrer ; Poincaré décrit ainsi l'invention mathématique, où l'intuition devine un résultat que la logique devra ensuite établir.
    7: Au sens latin de sentir d'avance, la langue classique a ajouté celui de sonder les intentions de quelqu'un, d'où le candidat « pressenti » pour un poste.
  childExample: Le ciel est encore bleu, mais mon chien semble pressentir l'orage.
  example: Un malaise inexplicable lui faisait pressentir un malheur.
  otherSenses:
    - { minLevel: 5, text: "Sonder une personne avant de lui proposer une fonction." }
  plainEtymology: Vient d'un mot latin qui veut dire « sentir avant ».
  etymology: Du latin praesentire, de prae, « avant », et sentire, « percevoir ».
  etymons: [{ dictId: latin, headword: praesentire, meaning: sentir d'avance }, { dictId: latin, headword: sentire, meaning: percevoir }]
  synonyms: [deviner, flairer, subodorer]
  childSynonyms: [deviner]
  family: [pressentiment, sentir]
- headword: prestige
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce qui fait que tout le monde admire quelqu'un, comme un champion couvert de médailles.
    2: Admiration et respect qu'inspire une personne ou une chose.
    3: Pouvoir d'imposer le respect et de frapper l'imagination par son éclat ou sa valeur.
    4: Rayonnement qui donne de l'ascendant sans contrainte, et que le moindre revers peut entamer.
    5: Éclat qui en impose. La « célébrité » consiste à être connu, la « réputation » peut être mauvaise ; lui suppose une supériorité reconnue.
    6: En sociologie, considération attachée à une position ; Max Weber en fait un principe de hiérarchie distinct de la richesse et du pouvoir.
    7: Le mot désignait l'illusion produite par la magie ou l'artifice ; devenu le nom de l'ascendant social, il a perdu l'idée de tromperie et gardé celle de fascination.
  childExample: Depuis sa médaille d'or, Sofia a beaucoup de prestige et toute l'école l'admire.
  example: Ses nombreux prix Nobel valent à cette université un immense prestige.
  plainEtymology: Vient d'un mot latin qui voulait dire « tour de magie ».
  etymology: Du bas latin praestigium, « illusion, artifice ».
  etymons: [{ dictId: latin, headword: praestigium, meaning: illusion }]
  synonyms: [rayonnement, aura, renom]
  childSynonyms: [gloire]
  family: [prestigieux]
- headword: présumer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Penser qu'une chose est sans doute vraie, comme « la lumière est allumée, il doit être là ».
    2: Croire quelque chose d'après des indices, sans en être sûr.
    3: Tenir pour probable en l'absence de preuve.
    4: Admettre provisoirement ce que les apparences suggèrent, tout en restant prêt à se dédire.
    5: Juger par anticipation. On peut « supposer » ce qu'on ne croit pas, pour raisonner ; ce verbe engage une croyance, fondée sur la vraisemblance.
    6: En droit, tenir un fait pour établi jusqu'à preuve contraire, ce qui déplace la charge de la preuve ; il en va ainsi de l'innocence et de la bonne foi.
    7: « Prendre d'avance » a donné deux sens, conjecturer et compter trop sur soi ; l'un et l'autre s'accordent ce qui n'est pas encore acquis.
  childExample: Son vélo est là, on peut donc présumer que Paul est rentré.
  example: La loi oblige à présumer innocent tout accusé qui n'a pas été condamné.
  otherSenses:
    - { minLevel: 4, text: "« Présumer de ses forces », c'est les croire plus grandes qu'elles ne sont." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre d'avance ».
  etymology: Du latin praesumere, de prae, « avant », et sumere, « prendre ».
  etymons: [{ dictId: latin, headword: praesumere, meaning: prendre d'avance }, { dictId: latin, headword: sumere, meaning: prendre }]
  synonyms: [supposer, conjecturer, estimer]
  childSynonyms: [supposer, croire]
  family: [présomption, présumé, présomptueux]
- headword: prétérition
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Dire une chose en faisant semblant de la taire, comme « je ne dirai pas que tu as triché ».
    2: Façon de parler d'une chose tout en annonçant qu'on n'en parlera pas.
    3: Figure de style par laquelle on déclare passer sous silence ce que l'on est en train de dire.
    4: Feinte omission, qui attire l'attention sur un point tout en donnant à l'orateur un air de retenue.
    5: Mention déguisée en silence. La « réticence » interrompt réellement la phrase ; ici, tout est dit sous couvert d'un « inutile de rappeler que ».
    6: En pragmatique, énoncé qui accomplit l'acte qu'il prétend refuser ; il permet de lancer une accusation sans en assumer la preuve.
    7: En droit romain, c'était l'omission réelle d'un héritier dans un testament ; en rhétorique, l'omission n'est que feinte, comme lorsque Cicéron énumère les crimes de Catilina qu'il dit laisser de côté.
  childExample: « Je ne dirai pas que tu es en retard » est une prétérition, puisque je le dis quand même.
  example: « Je ne rappellerai pas ses trois faillites », lança l'orateur par prétérition.
  plainEtymology: Vient d'un mot latin qui veut dire « passer à côté ».
  etymology: Du bas latin praeteritio, « omission », de praeterire, « passer outre ».
  etymons: [{ dictId: latin, headword: praeteritio, meaning: omission }, { dictId: latin, headword: praeterire, meaning: passer outre }]
  synonyms: [paralipse, prétermission]
  family: [prétérit]
- headword: primordial
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Plus important que tout le reste, comme avoir de l'eau dans le désert.
    2: Qui est si important qu'il passe en premier.
    3: Qui est de la plus haute importance.
    4: Qui doit être assuré d'abord, parce que tout le reste en dépend.
    5: Premier dans le temps et, couramment, par l'importance. « Essentiel » renvoie à la nature d'une chose ; cet adjectif, à son rang dans un ordre de priorités.
    6: Qui vient en premier ; la cosmologie garde le sens temporel et qualifie ainsi l'hélium formé dans les premières minutes de l'Univers.
    7: Le latin évoque le début d'un tissage ; de « originel », l'adjectif est passé à « capital », glissement longtemps blâmé qui prend l'antériorité pour une supériorité.
  childExample: Dans le désert, il est primordial d'avoir de l'eau, cela passe avant tout.
  example: Le sommeil joue un rôle primordial dans la mémorisation.
  otherSenses:
    - { minLevel: 5, text: "Qui existe depuis l'origine." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout premier commencement ».
  etymology: Du bas latin primordialis, de primordium, « commencement », formé de primus, « premier », et ordiri, « ourdir, commencer ».
  etymons: [{ dictId: latin, headword: primordialis, meaning: originel }, { dictId: latin, headword: primordium, meaning: commencement }]
  synonyms: [essentiel, capital, fondamental]
  childSynonyms: [très important]
  family: [primordialement, premier]
  forms: [primordiale, primordiaux]
- headword: privilège
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un droit que tu as et que les autres n'ont pas, comme te coucher plus tard.
    2: Avantage réservé à une personne ou à un groupe.
    3: Droit particulier accordé à certains, en dehors de la règle commune.
    4: Avantage exclusif, reçu comme un honneur par celui qui en jouit et comme une injustice par les autres.
    5: Exception favorable à la loi commune et, par extension, chance rare. Un « droit » peut être universel ; lui disparaît dès que tous le partagent.
    6: Avantage conféré par la loi ; en droit des sûretés, il permet à un créancier, tel le salarié, d'être payé avant les autres.
    7: Loi visant un seul individu à Rome, il devient le statut propre de chaque corps d'Ancien Régime, synonyme de liberté, avant que 1789 n'en fasse l'avantage injuste par excellence.
  childExample: Mon grand frère est le seul à se coucher tard, c'est son privilège.
  example: L'exemption de la taille était un privilège de la noblesse.
  plainEtymology: Vient d'un mot latin qui veut dire « loi faite pour une seule personne ».
  etymology: Du latin privilegium, de privus, « particulier », et lex, « loi ».
  etymons: [{ dictId: latin, headword: privilegium, meaning: loi visant un particulier }, { dictId: latin, headword: lex, meaning: loi }]
  synonyms: [avantage, faveur, prérogative]
  family: [privilégié, privilégier]
- headword: probabilité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🎲
  levels:
    1: Les chances qu'une chose arrive, comme une chance sur deux de tomber sur pile.
    2: Mesure des chances qu'un événement a de se produire.
    3: Nombre compris entre 0 et 1 qui évalue les chances de réalisation d'un événement.
    4: Degré de vraisemblance d'un fait incertain, qui renseigne sur un grand nombre de cas sans en garantir aucun.
    5: Caractère de ce qui est probable, et sa mesure. La « possibilité » ne connaît pas de degrés ; la « fréquence » se constate après coup.
    6: Dans l'axiomatique de Kolmogorov, mesure de masse totale égale à un, définie sur une tribu d'événements et additive sur toute suite d'événements incompatibles.
    7: D'abord qualité d'une opinion approuvée par des autorités, elle devient au XVIIe siècle un degré calculable, partagé depuis entre fréquence objective et croyance rationnelle.
  childExample: Avec un dé, la probabilité de faire un six est d'une chance sur six.
  example: La probabilité de tirer un as dans un jeu de trente-deux cartes vaut un huitième.
  plainEtymology: Vient d'un mot latin de la famille de « prouver ».
  etymology: Du latin probabilitas, « vraisemblance », qui remonte à probare, « éprouver, approuver ».
  etymons: [{ dictId: latin, headword: probabilitas, meaning: vraisemblance }, { dictId: latin, headword: probare, meaning: approuver }]
  synonyms: [chance, vraisemblance]
  childSynonyms: [chance]
  family: [probable, probablement, improbable, probabiliste]
- headword: probant
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui montre bien que c'est vrai, comme des traces de pattes dans le gâteau.
    2: Qui apporte une vraie preuve.
    3: Qui prouve sérieusement ce que l'on avance.
    4: Assez solide pour lever le doute ; à la forme négative, le mot constate poliment un échec.
    5: Qui fait preuve. « Convaincant » décrit l'effet produit sur quelqu'un ; cet adjectif, la valeur démonstrative de la chose elle-même.
    6: En droit, apte à établir un fait ; l'acte authentique l'est au plus haut degré, puisqu'il fait foi jusqu'à inscription de faux.
    7: Doublet savant de « prouvant », il fut longtemps confiné aux pièces de procédure ; étendu à tout ce qui démontre, il tend à signifier simplement « satisfaisant ».
  childExample: Le test est probant, notre bateau en carton flotte vraiment !
  example: Faute d'élément probant, le juge a prononcé un non-lieu.
  plainEtymology: Vient d'un mot latin qui veut dire « qui prouve ».
  etymology: Du latin probans, participe de probare, « prouver ».
  etymons: [{ dictId: latin, headword: probare, meaning: prouver }]
  synonyms: [concluant, convaincant, décisif]
  family: [prouver, probatoire, preuve]
  forms: [probante]
- headword: probité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La qualité de celui qui rend la pièce qu'on lui a donnée en trop.
    2: Très grande honnêteté.
    3: Respect scrupuleux des règles de la justice et du bien d'autrui.
    4: Droiture éprouvée de celui qui pourrait profiter de sa position et s'y refuse.
    5: Honnêteté rigoureuse, en matière d'argent comme d'idées. La « loyauté » lie à des personnes ; elle oblige envers la règle et la vérité.
    6: Intégrité exigée des agents publics ; le code pénal range parmi les manquements à ce devoir la corruption, la concussion et la prise illégale d'intérêts.
    7: Le latin probus se disait de ce qui est de bonne qualité ; devenue l'honnêteté du marchand et du juge, elle est chez Nietzsche le refus de se mentir.
  childExample: Connu pour sa probité, ce marchand ne garde jamais un centime de trop.
  example: Ce trésorier d'une probité exemplaire a refusé tous les pots-de-vin.
  plainEtymology: Vient d'un mot latin qui veut dire « honnêteté ».
  etymology: Du latin probitas, de probus, « de bonne qualité, honnête ».
  etymons: [{ dictId: latin, headword: probitas, meaning: honnêteté }, { dictId: latin, headword: probus, meaning: honnête }]
  synonyms: [honnêteté, intégrité, droiture]
  childSynonyms: [honnêteté]
  family: [probe, improbité]
- headword: proclamer
  partOfSpeech: verb
  minLevel: 4
  emoji: 📣
  levels:
    1: Annoncer bien fort devant tout le monde, comme quand on dit le nom du gagnant.
    2: Annoncer une chose importante de façon officielle.
    3: Déclarer ou reconnaître publiquement et solennellement.
    4: Affirmer à la face de tous, avec une force qui engage celui qui parle.
    5: Publier avec solennité et, par extension, affirmer hautement. « Annoncer » informe, « clamer » crie ; ce verbe consacre ce qu'il énonce.
    6: En droit électoral, arrêter et publier officiellement les résultats ; pour l'élection présidentielle française, cet acte revient au Conseil constitutionnel.
    7: Du cri de protestation latin, le verbe est venu à la déclaration solennelle, qui fait exister un régime ou des droits tout en prétendant seulement les reconnaître.
  childExample: Le jury monte sur l'estrade pour proclamer les résultats.
  example: Le 4 septembre 1870, Gambetta se rend à l'Hôtel de Ville pour proclamer la République.
  plainEtymology: Vient d'un mot latin qui veut dire « crier bien fort ».
  etymology: Du latin proclamare, de pro, « devant », et clamare, « crier ».
  etymons: [{ dictId: latin, headword: proclamare, meaning: crier fortement }, { dictId: latin, headword: clamare, meaning: crier }]
  synonyms: [déclarer, annoncer, clamer]
  family: [proclamation, clamer, acclamer]
- headword: procrastination
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: L'habitude de dire « je le ferai demain » au lieu de ranger sa chambre.
    2: Habitude de toujours remettre à plus tard ce que l'on doit faire.
    3: Tendance à différer sans raison valable ses tâches et ses décisions.
    4: Report répété d'une tâche qu'on veut pourtant accomplir, payé d'un sentiment de culpabilité.
    5: Penchant à ajourner. La « temporisation » est un calcul, la « paresse » un refus de l'effort ; elle peut s'accompagner d'une grande activité, dirigée ailleurs.
    6: En psychologie, report volontaire d'une action malgré le tort prévisible, expliqué par la préférence pour le présent et l'évitement d'émotions pénibles.
    7: Latinisme du XVIe siècle resté rare, que Proust emploie pour l'ajournement perpétuel de son héros, il doit sa vogue récente à la psychologie de langue anglaise.
  childExample: Théo remet toujours ses devoirs au lendemain, c'est le roi de la procrastination.
  example: Sa tendance à la procrastination lui fait rédiger chaque rapport la veille de l'échéance.
  plainEtymology: Vient d'un mot latin qui veut dire « remettre à demain ».
  etymology: Du latin procrastinatio, « ajournement », formé sur crastinus, « du lendemain », de cras, « demain ».
  etymons: [{ dictId: latin, headword: procrastinatio, meaning: ajournement }, { dictId: latin, headword: cras, meaning: demain }]
  synonyms: [atermoiement, ajournement]
  family: [procrastiner, procrastinateur]
- headword: prodige
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Une chose si étonnante qu'elle semble magique, comme un arbre qui pousserait en une nuit.
    2: Événement extraordinaire, que l'on n'arrive pas à expliquer.
    3: Fait si extraordinaire qu'il paraît surnaturel.
    4: Événement ou réussite qui dépasse ce qu'on croyait possible et force l'émerveillement.
    5: Fait contraire au cours de la nature et, par hyperbole, exploit. Le « miracle » est attribué à Dieu et bienfaisant ; lui peut être effrayant.
    6: Dans la religion romaine, fait anormal, pluie de pierres ou statue en sueur, signalant la colère des dieux et appelant une expiation ordonnée par le Sénat.
    7: Signe redoutable pour les Anciens, le fait extraordinaire a perdu son message en devenant objet d'admiration ; on l'a dit alors des talents précoces, comme celui de Mozart.
  childExample: Le haricot a poussé jusqu'au ciel en une nuit, quel prodige !
  example: Qu'il ait survécu à une telle chute tient du prodige.
  otherSenses:
    - { minLevel: 2, text: "Personne, souvent très jeune, qui a des dons exceptionnels." }
  plainEtymology: Vient d'un mot latin qui désignait un signe étonnant envoyé par les dieux.
  etymology: Du latin prodigium, « fait merveilleux, signe divin ».
  etymons: [{ dictId: latin, headword: prodigium, meaning: signe divin }]
  synonyms: [miracle, merveille]
  family: [prodigieux, prodigieusement]
- headword: prodigue
  partOfSpeech: adjective
  minLevel: 5
  emoji: 💸
  levels:
    1: Qui dépense tous ses sous sans compter, jusqu'à vider sa tirelire.
    2: Qui dépense beaucoup trop.
    3: Qui dissipe son bien en dépenses excessives.
    4: Qui donne et dépense sans mesure ni souci du lendemain, par faste ou par insouciance.
    5: Qui dilapide et, au figuré, qui distribue abondamment conseils ou éloges. Le « généreux » sait à qui il donne ; le paronyme « prodige » est sans rapport.
    6: Excessif dans la dépense ; l'éthique d'Aristote oppose un tel homme à l'avare et le juge plus aisé à ramener au juste milieu, la libéralité.
    7: Le droit romain plaçait ce dissipateur sous curatelle ; la parabole de Luc a tant marqué le mot qu'on y entend souvent, à tort, « celui qui revient ».
  childExample: Le prince prodigue a dépensé tout son trésor en fêtes et en cadeaux.
  example: À père avare, fils prodigue, dit le proverbe.
  otherSenses:
    - { minLevel: 5, text: "Qui donne quelque chose en abondance, par exemple des compliments." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui gaspille ».
  etymology: Du latin prodigus, « qui gaspille », de prodigere, « dissiper ».
  etymons: [{ dictId: latin, headword: prodigus, meaning: qui gaspille }, { dictId: latin, headword: prodigere, meaning: dissiper }]
  synonyms: [dépensier, dissipateur, gaspilleur]
  childSynonyms: [dépensier]
  family: [prodiguer, prodigalité]
- headword: prodiguer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Donner beaucoup et sans compter, comme une mamie qui couvre de câlins.
    2: Donner en grande quantité des soins, des conseils ou des encouragements.
    3: Accorder quelque chose généreusement et en abondance.
    4: Dispenser sans se ménager, avec un empressement dévoué ou parfois importun.
    5: Donner à profusion, surtout des biens immatériels. « Gaspiller » condamne la perte, « dispenser » reste neutre ; ce verbe souligne l'abondance du geste.
    6: Donner largement ; dans la langue des soignants et des secouristes, associé à « soins », il perd toute idée d'excès et équivaut à « administrer ».
    7: La langue classique l'employait pour l'or dissipé ou le sang versé sans compter ; le blâme s'est effacé à mesure que le don portait sur des attentions.
  childExample: Le vétérinaire va prodiguer tous ses soins au chaton blessé.
  example: Elle ne cessait de prodiguer conseils et encouragements à ses élèves.
  plainEtymology: Vient de « prodigue », qui veut dire « qui dépense sans compter ».
  etymology: Dérivé de prodigue, du latin prodigus, « qui gaspille ».
  etymons: [{ dictId: latin, headword: prodigus, meaning: qui gaspille }]
  synonyms: [dispenser, distribuer, répandre]
  childSynonyms: [donner]
  family: [prodigue, prodigalité]
- headword: proie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: L'animal qu'un autre attrape pour le manger, comme la souris pour le chat.
    2: Animal chassé par un autre, qui s'en nourrit.
    3: Être vivant qu'un prédateur capture pour le dévorer.
    4: Être poursuivi ou saisi par plus fort que lui, et vu seulement comme une chose à prendre.
    5: Animal capturé et, au figuré, personne ou bien dont on s'empare. La « victime » appelle la pitié ; ce mot adopte le regard de celui qui convoite.
    6: En écologie, organisme consommé par un prédateur ; camouflage, toxines et vie en groupe résultent de la course évolutive qui les oppose.
    7: D'abord butin de guerre, elle devient la prise de l'animal chasseur ; Racine en fait l'image de l'être livré à la passion, Phèdre saisie par Vénus.
  childExample: Caché dans les herbes, le tigre guette sa proie.
  example: Le python étouffe sa proie avant de l'avaler.
  otherSenses:
    - { minLevel: 3, text: "Personne dont on profite facilement, ou chose livrée à la destruction." }
    - { minLevel: 4, text: "« Être en proie à », c'est être tourmenté par un mal ou un sentiment." }
  plainEtymology: Vient d'un mot latin qui veut dire « butin ».
  etymology: Du latin praeda, « butin, prise de chasse ».
  etymons: [{ dictId: latin, headword: praeda, meaning: butin }]
  synonyms: [prise, victime]
  family: [prédateur, prédation]
- headword: prolégomènes
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Tout ce qu'on explique avant de commencer, comme les règles avant un jeu difficile.
    2: Longues explications placées au début d'un livre savant.
    3: Ample introduction exposant les notions nécessaires à la compréhension d'un ouvrage ; le mot est toujours pluriel.
    4: Préliminaires méthodiques d'une étude, parfois raillés quand ils retardent l'entrée en matière.
    5: Exposé des principes préalables à une science. La « préface » présente un livre et peut se sauter ; ils en conditionnent l'intelligence.
    6: En philologie, introduction d'une édition critique, qui décrit les manuscrits et l'histoire du texte ; ceux de Wolf, en 1795, ouvrirent la question homérique moderne.
    7: Ces « choses dites avant » sont devenues un genre autonome ; Kant, en 1783, intitule ainsi l'examen des conditions de toute métaphysique future.
  childExample: Le savant commence son livre par cent pages de prolégomènes, avant le premier chapitre.
  example: Après de longs prolégomènes sur la méthode, l'auteur aborde enfin son sujet.
  plainEtymology: Vient d'un mot grec qui veut dire « les choses dites avant ».
  etymology: Du grec προλεγόμενα, « choses dites d'abord », participe de προλέγω, « dire d'avance ».
  etymons: [{ dictId: greek, headword: προλέγω, meaning: dire d'avance }]
  synonyms: [introduction, préliminaires, préambule]
  childSynonyms: [introduction]
  family: [prologue]
- headword: proliférer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Devenir très vite très nombreux, comme les mauvaises herbes dans un jardin.
    2: Se multiplier rapidement et en grand nombre.
    3: Se reproduire en abondance, en parlant de cellules, de plantes ou d'animaux.
    4: Se multiplier au point d'envahir un milieu et d'échapper à tout contrôle.
    5: Croître en nombre, au propre comme au figuré. « Pulluler » constate un grouillement ; ce verbe décrit le processus qui y conduit.
    6: En biologie cellulaire, se multiplier par divisions successives, de façon réglée dans la cicatrisation, anarchique dans les tumeurs.
    7: Terme de naturaliste du XIXe siècle, il a étendu la multiplication du vivant aux objets qui inquiètent, rumeurs ou armes nucléaires, comme s'ils s'engendraient seuls.
  childExample: Près de la mare, les moustiques vont proliférer et seront bientôt des milliers.
  example: La rupture de la chaîne du froid permet aux bactéries de proliférer.
  plainEtymology: Vient de deux mots latins qui veulent dire « porter des petits ».
  etymology: Dérivé de prolifère, formé sur le latin proles, « descendance », et ferre, « porter ».
  etymons: [{ dictId: latin, headword: proles, meaning: descendance }, { dictId: latin, headword: ferre, meaning: porter }]
  synonyms: [pulluler, foisonner]
  family: [prolifération, prolifique]
- headword: prolixe
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui parle beaucoup trop longtemps, comme celui qui met une heure à raconter son goûter.
    2: Qui utilise bien plus de mots qu'il n'en faut.
    3: Qui est trop long dans ses discours ou ses écrits.
    4: Qui se répand en développements superflus, où l'essentiel finit par se noyer.
    5: Trop abondant en paroles, par opposition à « concis ». « Volubile » concerne le débit ; le paronyme « prolifique », la quantité d'œuvres produites.
    6: Long à l'excès ; en pragmatique, un tel locuteur enfreint la maxime de manière de Grice, qui demande d'être bref.
    7: Le latin qualifiait sans blâme ce qui s'épanche et s'allonge, chevelure ou générosité ; le français n'a gardé que l'épanchement excessif du discours.
  childExample: Mon oncle est si prolixe qu'il met une heure à raconter une petite histoire.
  example: Laconique sur sa vie privée, il devient prolixe dès qu'on parle de ses livres.
  plainEtymology: Vient d'un mot latin qui veut dire « allongé ».
  etymology: Du latin prolixus, « allongé, qui se répand ».
  etymons: [{ dictId: latin, headword: prolixus, meaning: allongé }]
  synonyms: [verbeux, bavard, diffus]
  childSynonyms: [bavard]
  family: [prolixité, prolixement]
- headword: prologue
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le petit passage au tout début d'un livre, qui raconte ce qui s'est passé avant.
    2: Partie qui ouvre un livre ou un spectacle et prépare l'histoire.
    3: Première partie d'une œuvre, présentant le sujet ou des faits antérieurs à l'action.
    4: Ouverture placée au seuil d'un récit, qui oriente l'attente du public et dévoile parfois la fin.
    5: Morceau initial, symétrique de l'« épilogue » ; au figuré, événement qui en prépare un autre. Contrairement à la « préface », il appartient à l'œuvre même.
    6: Dans la tragédie grecque, toute la partie qui précède l'entrée du chœur ; Euripide la confie souvent à un dieu qui expose la situation.
    7: Scène d'ouverture chez les Grecs, plaidoyer de l'auteur chez Térence, éloge du roi dans l'opéra de Lully, il redevient un personnage dans l'Antigone d'Anouilh.
  childExample: Avant le premier chapitre, un prologue raconte la naissance du dragon.
  example: Du prologue à l'épilogue, le roman couvre un demi-siècle.
  otherSenses:
    - { minLevel: 4, text: "Courte épreuve qui précède la première étape d'une course." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qu'on dit avant ».
  etymology: Par le latin prologus, du grec πρόλογος, de πρό, « avant », et λόγος, « discours ».
  etymons: [{ dictId: latin, headword: prologus, meaning: début d'une pièce }, { dictId: greek, headword: πρόλογος, meaning: début d'une pièce }, { dictId: greek, headword: λόγος, meaning: discours }]
  synonyms: [introduction, préambule, prélude]
  childSynonyms: [début]
  family: [épilogue, dialogue]
- headword: prométhéen
  partOfSpeech: adjective
  minLevel: 7
  emoji: 🔥
  levels:
    1: Qui ose des choses immenses, comme le géant de la légende qui vola le feu aux dieux.
    2: Qui veut dépasser les limites des humains et commander à la nature.
    3: Qui manifeste une foi audacieuse dans l'action et la puissance de l'homme.
    4: Animé d'une ambition grandiose de maîtriser le monde, où se mêlent générosité, défi et démesure.
    5: Digne de Prométhée, par l'audace créatrice et la révolte. « Titanesque » ne dit que l'ampleur ; « faustien », le prix payé pour savoir.
    6: Qui veut dominer la nature par la technique ; Hans Jonas oppose à ce pouvoir déchaîné une éthique de la responsabilité envers les générations futures.
    7: Rusé puni chez Hésiode, le voleur du feu devient avec Goethe et Shelley le héros de l'émancipation ; l'adjectif en tire son idée d'audace conquérante, aujourd'hui souvent critique.
  childExample: Commander à la pluie et au soleil comme un dieu, voilà un rêve prométhéen.
  example: Vaincre la mort par la technique est le projet prométhéen par excellence.
  plainEtymology: Vient de Prométhée, qui, dans la légende grecque, vola le feu pour le donner aux hommes.
  etymology: Dérivé du nom du Titan Prométhée, en grec Προμηθεύς, compris par les Anciens comme « le prévoyant ».
  etymons: [{ dictId: greek, headword: Προμηθεύς, meaning: Prométhée }]
  synonyms: [démiurgique]
  family: [prométhéisme]
  forms: [prométhéenne]
- headword: promulguer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Pour un président, signer une nouvelle loi afin que tout le monde doive la suivre.
    2: Rendre officielle une loi qui vient d'être votée.
    3: Attester officiellement l'existence d'une loi et ordonner son exécution.
    4: Donner force exécutoire à un texte adopté, par un acte solennel du chef de l'État.
    5: Rendre une loi exécutoire. « Voter » revient au Parlement, « publier » porte le texte à la connaissance de tous ; cet acte s'intercale entre les deux.
    6: En droit constitutionnel français, authentifier la loi par décret, ce que le président doit faire sous quinze jours, sauf nouvelle délibération ou saisine du Conseil constitutionnel.
    7: À Rome, c'était afficher un projet avant le vote ; le verbe a changé de place dans la procédure et désigne l'acte qui rend exécutoire la loi déjà adoptée.
  childExample: La loi est votée, le président va maintenant la promulguer en la signant.
  example: Le chef de l'État dispose de quinze jours pour promulguer la loi adoptée.
  plainEtymology: Vient d'un mot latin qui veut dire « afficher pour tous ».
  etymology: Du latin promulgare, « afficher, publier ».
  etymons: [{ dictId: latin, headword: promulgare, meaning: publier }]
  synonyms: [édicter]
  family: [promulgation]
- headword: prôner
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Répéter à tout le monde qu'une chose est bonne, comme « faisons la paix ! ».
    2: Défendre une idée en poussant les autres à la suivre.
    3: Vanter et recommander avec insistance une idée ou une conduite.
    4: Se faire publiquement l'avocat d'un principe, au risque qu'on vérifie si on l'applique soi-même.
    5: Recommander en louant. « Conseiller » s'adresse à quelqu'un dans un cas précis ; ce verbe propose à tous une ligne de conduite.
    6: Défendre comme un idéal ; en histoire des idées, le verbe sert à rapporter ce qu'une doctrine prescrit, sans que l'historien le prenne à son compte.
    7: Le prône fut la grille du chœur, puis l'instruction que le curé y donnait ; de cette prédication, le verbe a gardé l'insistance à recommander.
  childExample: Le vieux sage va de village en village pour prôner la paix.
  example: Gandhi ne cessa de prôner la non-violence.
  plainEtymology: Vient de « prône », le petit discours du prêtre pendant la messe.
  etymology: Dérivé de prône, « grille du chœur », puis « sermon », qui remonte par le latin au grec πρόθυρον, « porche ».
  etymons: [{ dictId: greek, headword: πρόθυρον, meaning: porche }]
  synonyms: [préconiser, prêcher, vanter]
  childSynonyms: [conseiller, défendre]
  family: [prône, prôneur]
- headword: propagande
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Des affiches et des messages répétés partout pour faire croire que le chef a toujours raison.
    2: Ensemble de messages diffusés pour pousser les gens à penser d'une certaine façon.
    3: Action organisée sur l'opinion pour lui faire adopter une doctrine ou soutenir un pouvoir.
    4: Entreprise de persuasion de masse qui simplifie, répète et joue sur les émotions, au besoin en mentant.
    5: Diffusion méthodique d'idées politiques. La « publicité » vend un produit, l'« information » laisse juger ; elle vise l'adhésion, et peut se servir de faits vrais.
    6: Action concertée sur l'opinion ; le code électoral emploie le terme sans blâme pour les affiches et circulaires des candidats, qu'il réglemente.
    7: Née de la congrégation romaine fondée en 1622 pour propager la foi, cette diffusion de doctrine fut longtemps avouable ; les guerres mondiales et les totalitarismes l'ont associée au mensonge.
  childExample: Ces affiches qui répètent que le chef a toujours raison sont de la propagande.
  example: La dictature avait fait du cinéma un instrument de propagande.
  plainEtymology: Vient d'un mot latin qui veut dire « ce qu'il faut répandre ».
  etymology: Du latin moderne de propaganda fide, « pour la propagation de la foi », de propagare, « propager ».
  etymons: [{ dictId: latin, headword: propagare, meaning: propager }]
  synonyms: [endoctrinement, bourrage de crâne]
  family: [propagandiste, propager, propagation]
- headword: propédeutique
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce qu'on apprend d'abord pour pouvoir apprendre la suite, comme l'alphabet avant la lecture.
    2: Enseignement qui prépare à des études plus difficiles.
    3: Ensemble des connaissances préparatoires à l'étude d'une science.
    4: Formation préalable, qui vaut moins par son contenu que par les habitudes d'esprit qu'elle donne.
    5: Étude qui dispose à une autre. L'« initiation » livre les rudiments de la matière même ; elle peut relever d'une discipline différente, comme la logique avant la métaphysique.
    6: Enseignement préparatoire ; dans l'université française, ce fut, de l'après-guerre à 1966, le nom de l'année obligatoire précédant la licence de lettres ou de sciences.
    7: Platon assignait aux mathématiques ce rôle d'instruction préalable à la dialectique ; Kant reprend le terme pour la critique, qui précède le système de la raison pure.
  childExample: Apprendre à flotter sert de propédeutique avant d'apprendre à nager.
  example: Pour Platon, la géométrie est une propédeutique à la philosophie.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 6, text: "Qui prépare à un enseignement plus approfondi." }
  plainEtymology: Vient d'un verbe grec qui veut dire « enseigner d'abord ».
  etymology: De l'allemand Propädeutik, formé sur le grec προπαιδεύω, « instruire auparavant », de παιδεύω, « éduquer ».
  etymons: [{ dictId: greek, headword: προπαιδεύω, meaning: instruire auparavant }, { dictId: greek, headword: παιδεύω, meaning: éduquer }]
  synonyms: [préparation, introduction]
- headword: prophétie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🔮
  levels:
    1: Des paroles qui annoncent l'avenir, comme « un jour, cet enfant sera roi ».
    2: Annonce de l'avenir faite par quelqu'un qui dit le connaître.
    3: Prédiction attribuée à une inspiration divine ou à un don de voyance.
    4: Parole inspirée, solennelle et souvent obscure, qui présente l'avenir comme un destin.
    5: Annonce faite au nom d'un dieu et, par extension, prédiction frappante. La « prévision » s'appuie sur un calcul ; elle, sur une révélation.
    6: Annonce de l'avenir ; le sociologue Merton la dit autoréalisatrice quand y croire la rend vraie, comme la rumeur de faillite qui ruine une banque.
    7: Dans la Bible, c'est d'abord une parole portée au nom de Dieu pour juger le présent ; la lecture chrétienne, attentive aux annonces du Messie, a fait prévaloir la prédiction.
  childExample: Selon la prophétie de Merlin, celui qui retirera l'épée deviendra roi.
  example: Nul ne crut Cassandre, et pourtant sa prophétie s'accomplit.
  plainEtymology: Vient du nom grec de celui qui parle au nom d'un dieu.
  etymology: Par le latin chrétien prophetia, du grec προφητεία, de προφήτης, « interprète d'un dieu ».
  etymons: [{ dictId: latin, headword: prophetia, meaning: prédiction inspirée }, { dictId: greek, headword: προφήτης, meaning: interprète d'un dieu }]
  synonyms: [prédiction, oracle]
  family: [prophète, prophétique, prophétiser]
- headword: propice
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui est parfait pour faire quelque chose, comme un jour de vent pour le cerf-volant.
    2: Qui aide une chose à se produire ou à réussir.
    3: Qui offre des conditions favorables ; se dit d'un moment, d'un lieu ou d'un climat.
    4: Qui se prête si bien à un dessein qu'il semble y inviter.
    5: Favorable, en parlant des dieux, puis des circonstances. « Opportun » juge une action venue à temps ; cet adjectif qualifie les conditions, même si leur effet est fâcheux.
    6: Bien disposé ; dans le vocabulaire religieux, se dit de la divinité dont la prière ou le sacrifice a obtenu la bienveillance.
    7: Terme du rituel romain, il a transféré aux vents et aux heures la faveur des dieux ; Lamartine, dans Le Lac, s'adresse encore à celles-ci comme à des puissances.
  childExample: Le vent se lève, c'est le moment propice pour lancer le cerf-volant.
  example: Le silence du cloître est propice à la méditation.
  plainEtymology: Vient d'un mot latin qui se disait d'un dieu bienveillant.
  etymology: Du latin propitius, « favorable, bienveillant ».
  etymons: [{ dictId: latin, headword: propitius, meaning: favorable }]
  synonyms: [favorable, opportun]
  childSynonyms: [bon, idéal]
  family: [propitiatoire, propitiation]
- headword: proportion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La quantité d'une chose comparée à une autre, comme un verre de sirop pour sept verres d'eau.
    2: Part qu'une chose représente par rapport à une autre ou au total.
    3: Rapport de grandeur entre une partie et le tout, ou entre deux quantités.
    4: Grandeur relative, qui permet de comparer des ensembles inégaux et dont la justesse produit l'harmonie.
    5: Rapport entre grandeurs et, au figuré, juste mesure entre une cause et sa suite. Le « pourcentage » n'en est qu'une expression, ramenée à cent.
    6: En statistique, quotient de l'effectif d'une sous-population par l'effectif total ; en arithmétique classique, égalité de deux rapports, où le produit des extrêmes égale celui des moyens.
    7: Cicéron traduisit ainsi l'analogia grecque, égalité de rapports ; de Vitruve à la Renaissance, elle fonde la beauté sur l'accord mesurable des parties avec le tout.
  childExample: Dans ma classe, la proportion de gauchers est de un sur dix.
  example: La proportion de bacheliers dans une génération avoisine quatre-vingts pour cent.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, dimensions d'une chose, ou ampleur prise par un événement." }
  plainEtymology: Vient de mots latins qui veulent dire « selon la part ».
  etymology: Du latin proportio, « rapport », tiré de la locution pro portione, « selon la part ».
  etymons: [{ dictId: latin, headword: proportio, meaning: rapport }]
  synonyms: [rapport, part, taux]
  family: [proportionnel, proportionner, disproportion, portion]
- headword: prosaïque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui ne fait pas rêver, comme penser à la vaisselle devant un coucher de soleil.
    2: Qui est tout à fait ordinaire, sans rêve ni fantaisie.
    3: Qui manque de poésie, d'idéal ou d'élévation.
    4: Qui ramène aux nécessités matérielles, par contraste avec ce qu'on avait imaginé de plus noble.
    5: Terre à terre. « Banal » s'oppose à original, « trivial » touche au grossier ; ce mot s'oppose à poétique et à romanesque.
    6: Dénué de poésie ; l'Esthétique de Hegel qualifie ainsi le monde moderne, réglé par les institutions, auquel se heurte le cœur du héros de roman.
    7: D'abord simplement « écrit en prose », il a blâmé les vers trop plats, puis, avec le romantisme, toute existence sans idéal.
  childExample: Je rêvais d'un trésor, mais le contenu du coffre était plus prosaïque, des chaussettes.
  example: On le croyait parti par amour ; le motif, plus prosaïque, était fiscal.
  plainEtymology: Vient de la famille de « prose », la façon ordinaire d'écrire, sans vers.
  etymology: Du bas latin prosaicus, « écrit en prose », de prosa, « prose ».
  etymons: [{ dictId: latin, headword: prosaicus, meaning: écrit en prose }, { dictId: latin, headword: prosa, meaning: prose }]
  synonyms: [terre à terre, banal, commun]
  childSynonyms: [ordinaire]
  family: [prose, prosaïsme, prosaïquement]
- headword: proscrire
  partOfSpeech: verb
  minLevel: 5
  emoji: 🚫
  levels:
    1: Interdire complètement, comme le dentiste qui dit « plus aucun bonbon ! ».
    2: Interdire tout à fait l'usage de quelque chose.
    3: Condamner et exclure formellement une pratique, un mot ou un produit.
    4: Rejeter sans exception ce que l'on juge nuisible, comme on chasserait un ennemi.
    5: Bannir une personne et, par extension, exclure un usage. Son paronyme « prescrire » dit presque le contraire, puisqu'il ordonne ce que lui défend.
    6: Exclure par autorité ; en histoire romaine, mettre hors la loi par affichage d'une liste, comme le firent Sylla puis les triumvirs, dont Cicéron fut victime.
    7: Le latin signifiait afficher, notamment une vente de biens ; les guerres civiles en firent un arrêt de mort, que le français a adouci en exil, puis en interdiction.
  childExample: Le dentiste veut proscrire les bonbons, il n'en permet plus un seul.
  example: Pendant la grossesse, l'alcool est à proscrire totalement.
  otherSenses:
    - { minLevel: 5, text: "Chasser quelqu'un de son pays ou le mettre hors la loi." }
  plainEtymology: Vient d'un mot latin qui voulait dire « afficher le nom d'un condamné ».
  etymology: Du latin proscribere, « afficher, mettre hors la loi », de scribere, « écrire ».
  etymons: [{ dictId: latin, headword: proscribere, meaning: afficher }, { dictId: latin, headword: scribere, meaning: écrire }]
  synonyms: [interdire, bannir, prohiber]
  childSynonyms: [interdire]
  family: [proscription, proscrit]
- headword: prose
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La façon d'écrire de tous les jours, sans vers ni rimes, comme dans une lettre.
    2: Manière ordinaire d'écrire ou de parler, qui n'est pas en vers.
    3: Forme du discours qui n'est pas soumise aux règles de la versification.
    4: Écriture libre de toute mesure fixe, qui peut néanmoins avoir son rythme et sa beauté.
    5: Discours non versifié et, par métonymie, manière d'écrire de quelqu'un. Elle s'oppose au « vers » et non à la « poésie », qu'elle peut accueillir.
    6: En stylistique, discours sans mètre, dont le rythme naît de la syntaxe ; les orateurs antiques en réglaient pourtant les fins de phrase par des clausules.
    7: Parole qui va tout droit quand le vers fait retour, elle s'impose dans le roman français au XIIIe siècle comme gage de vérité, la rime étant soupçonnée de mentir.
  childExample: Ce conte n'est pas écrit en vers, mais en prose.
  example: Monsieur Jourdain découvre qu'il fait de la prose sans le savoir.
  plainEtymology: Vient de mots latins qui veulent dire « discours qui va tout droit ».
  etymology: Du latin prosa, abrègement de prosa oratio, « discours qui va en ligne droite ».
  etymons: [{ dictId: latin, headword: prosa, meaning: discours en ligne droite }]
  family: [prosateur, prosaïque]
- headword: prosélytisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Tout faire pour que les autres croient comme soi, par exemple en frappant à chaque porte.
    2: Efforts que l'on fait pour amener les autres à sa religion ou à ses idées.
    3: Zèle déployé pour recruter de nouveaux adeptes.
    4: Ardeur à convertir, souvent ressentie comme une pression indiscrète.
    5: Recherche active de conversions, religieuses ou non. « Apostolat » est le mot de celui qui s'y voue ; ce terme, plutôt celui de qui s'en défie.
    6: Action visant à convertir ; la Cour européenne des droits de l'homme la rattache à la liberté religieuse, sauf abus, depuis l'arrêt Kokkinakis de 1993.
    7: Le prosélyte était, dans la Septante, l'étranger venu se joindre à Israël ; le dérivé a déplacé l'attention du converti vers le zèle du convertisseur.
  childExample: Il veut amener tous ses voisins à sa religion, il fait du prosélytisme.
  example: La laïcité interdit aux enseignants tout prosélytisme auprès des élèves.
  plainEtymology: Vient d'un mot grec qui veut dire « nouveau venu ».
  etymology: Dérivé de prosélyte, du grec προσήλυτος, « nouveau venu », puis « converti ».
  etymons: [{ dictId: greek, headword: προσήλυτος, meaning: nouveau venu }]
  synonyms: [apostolat]
  family: [prosélyte]
- headword: prosodie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: La petite musique de la voix, qui monte par exemple quand on pose une question.
    2: Le rythme et la mélodie de la parole ou d'un poème.
    3: Ensemble des faits d'accent, de durée et d'intonation d'une langue, ou des règles sonores du vers.
    4: Organisation musicale de la parole, qui porte l'émotion et dont la poésie tire ses cadences.
    5: Étude de la durée, de l'accent et de la mélodie des syllabes ; elle fournit la matière que la « métrique » dispose en vers.
    6: En phonologie, ensemble des traits suprasegmentaux, ton, accent, intonation et rythme, réalisés par des variations de hauteur, de durée et d'intensité.
    7: Accent mélodique du grec, « chant ajouté » aux syllabes, elle devint la science scolaire des longues et des brèves, avant que la linguistique ne lui rende l'intonation.
  childExample: La voix du robot est toute plate, il lui manque la prosodie, la musique des phrases.
  example: Le nourrisson reconnaît sa langue à sa prosodie, c'est-à-dire à son rythme et à son intonation.
  otherSenses:
    - { minLevel: 6, text: "En musique vocale, art d'accorder les accents du texte et ceux de la mélodie." }
  plainEtymology: Vient d'un mot grec de la famille de « chant ».
  etymology: Du grec προσῳδία, « accent, chant d'accompagnement », formé sur ᾠδή, « chant ».
  etymons: [{ dictId: greek, headword: προσῳδία, meaning: accent }, { dictId: greek, headword: ᾠδή, meaning: chant }]
  family: [prosodique, ode]
- headword: prosopopée
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Faire parler ce qui ne parle pas, comme la Terre qui dirait « protégez-moi ! ».
    2: Façon de donner la parole à une chose, à un absent ou à un mort.
    3: Figure de style qui prête un discours à un mort, un absent, un objet ou une idée.
    4: Fiction oratoire par laquelle on emprunte une voix plus imposante que la sienne pour accuser ou exhorter.
    5: Discours attribué à qui ne peut parler. L'« apostrophe » s'adresse à l'absent ; cette figure lui cède la parole, comme aux Lois dans le Criton.
    6: En rhétorique, figure de pensée qui met en scène un énonciateur fictif ; Cicéron fait ainsi parler la Patrie contre Catilina, et Rousseau, Fabricius contre le luxe.
    7: « Fabrication d'un visage », ce prêt de la voix fut un exercice d'école antique ; Paul de Man y a vu la figure même de l'épitaphe et de l'autobiographie.
  childExample: Dans mon texte, la Terre prend la parole pour se plaindre, c'est une prosopopée.
  example: Rousseau fait parler un Romain mort depuis des siècles dans la prosopopée de Fabricius.
  plainEtymology: Vient de deux mots grecs qui veulent dire « fabriquer un personnage ».
  etymology: Par le latin prosopopoeia, d'un composé grec de πρόσωπον, « visage, personne », et ποιέω, « faire ».
  etymons: [{ dictId: latin, headword: prosopopoeia, meaning: discours prêté à autrui }, { dictId: greek, headword: πρόσωπον, meaning: visage }, { dictId: greek, headword: ποιέω, meaning: faire }]
