- headword: consensus
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 🤝
  levels:
    1: Accord de tous, comme quand la classe choisit un jeu qui convient à chacun.
    2: Accord que tout un groupe accepte après avoir discuté.
    3: Accord entre les membres d'un groupe, ou entre la plupart d'entre eux, sur une question.
    4: Large accord obtenu par concessions, que l'on juge tantôt apaisant, tantôt trop tiède.
    5: Accord général, souvent tacite. À la différence de l'unanimité, il n'exige pas que chacun approuve, mais seulement que personne ne fasse obstacle.
    6: Dans les organisations internationales, accord constaté sans vote, faute d'objection formelle ; en sciences, position commune à la grande majorité des spécialistes.
    7: Accord collectif. La physiologie nommait ainsi la solidarité des organes ; Auguste Comte transpose le terme à la société, dont il désigne dès lors la cohésion.
  childExample: Plus personne ne s'oppose au choix du zoo, la classe est arrivée à un consensus.
  example: Aucun délégué n'ayant soulevé d'objection, le texte fut adopté sans vote, par consensus.
  plainEtymology: C'est un mot latin qui veut dire « accord ».
  etymology: Emprunt au latin consensus, « accord », de consentire, « être du même avis ».
  etymons: [{ dictId: latin, headword: consensus, meaning: accord }]
  synonyms: [accord, entente]
  family: [consensuel, consentir, consentement]
- headword: consentir
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire oui, comme des parents qui acceptent enfin d'adopter un chat.
    2: Accepter qu'une chose se fasse.
    3: Donner son accord à une demande ou à un projet.
    4: Accepter, souvent après quelque hésitation, ce que l'on aurait le pouvoir de refuser.
    5: Donner son accord à l'initiative d'autrui. C'est moins qu'« approuver », qui suppose un jugement favorable, et plus que « céder », qui suppose une pression.
    6: En droit, manifester sa volonté de s'engager ; l'accord ainsi donné est vicié s'il résulte de l'erreur, du dol ou de la violence.
    7: Accepter volontairement. Le verbe latin disait une communauté de sentiment ; de Locke à Rousseau, les théories du contrat font de cet acte le fondement de l'obéissance légitime.
  childExample: À force d'être supplié, le roi finit par consentir au mariage de sa fille.
  example: Le patient doit consentir librement à l'opération après en avoir appris les risques.
  otherSenses:
    - { minLevel: 4, text: "Accorder un avantage, comme un prêt, un délai ou une remise." }
  plainEtymology: Vient d'un verbe latin qui veut dire « sentir ensemble ».
  etymology: Du latin consentire, « être d'accord », formé sur sentire, « sentir, penser ».
  etymons: [{ dictId: latin, headword: consentire, meaning: être d'accord }]
  synonyms: [accepter, acquiescer]
  family: [consentement, consentant, consensus]
- headword: conséquence
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce qui arrive à cause d'autre chose, comme les flaques après la pluie.
    2: Résultat entraîné par une action ou un événement.
    3: Fait qui découle d'un autre fait, appelé sa cause.
    4: Suite, voulue ou non, d'un acte ; au pluriel, il s'agit souvent d'effets fâcheux qu'il faut assumer.
    5: Ce qui résulte d'un fait ou d'un principe. L'« effet » tient directement à sa cause, tandis que la conséquence peut en être lointaine et indirecte.
    6: En logique, proposition qui découle de prémisses, de telle sorte qu'elle ne peut être fausse lorsque celles-ci sont vraies.
    7: Ce qui s'ensuit, dans l'ordre des faits ou des raisons. Les logiciens médiévaux nommaient ainsi l'inférence elle-même ; Tarski en a donné une définition sémantique, en termes de modèles.
  childExample: Cette carie est la conséquence de tous les bonbons que tu as mangés.
  example: La fonte des glaciers est une conséquence directe du réchauffement climatique.
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui suit ».
  etymology: Du latin consequentia, « suite », de consequi, « venir après ».
  etymons: [{ dictId: latin, headword: consequentia, meaning: suite }]
  synonyms: [effet, résultat, suite, répercussion]
  family: [conséquent, inconséquent, consécutif]
- headword: consoler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Aider quelqu'un qui pleure à se sentir mieux, avec un câlin ou des mots gentils.
    2: Calmer le chagrin de quelqu'un.
    3: Soulager une personne de sa peine par des paroles ou des attentions.
    4: Adoucir une douleur morale sans pouvoir en supprimer la cause.
    5: Alléger un chagrin ; en parlant d'une chose, offrir une compensation. « Réconforter » rend des forces, alors que consoler aide à supporter une perte.
    6: Apaiser la détresse d'autrui. En éthologie, se dit d'un tiers qui vient toucher ou étreindre la victime d'une agression, conduite observée chez les chimpanzés.
    7: Soulager l'affligé fut dans l'Antiquité une tâche de la philosophie, qui soignait la douleur par le raisonnement ; il en naquit un genre littéraire, illustré par Sénèque puis Boèce.
  childExample: Mon frère pleure, alors je lui fais un câlin pour le consoler.
  example: Rien ne put la consoler de la mort de son vieux chien.
  plainEtymology: Vient d'un verbe latin qui veut dire « réconforter ».
  etymology: Du latin consolari, « réconforter », de solari, « soulager ».
  etymons: [{ dictId: latin, headword: consolari, meaning: réconforter }]
  synonyms: [réconforter, apaiser]
  family: [consolation, consolateur, inconsolable]
- headword: consonne
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Lettre qui n'est pas une voyelle, comme b, m ou t.
    2: Son produit en gênant l'air avec les lèvres ou la langue ; lettre qui sert à l'écrire.
    3: Son du langage dû à un obstacle sur le passage de l'air, et lettre qui le représente.
    4: Son articulé par fermeture ou resserrement de la bouche ; sa répétition dans un vers forme une allitération.
    5: Son produit par obstruction du conduit vocal et, par extension, lettre qui le note. Contrairement à la voyelle, elle occupe d'ordinaire les marges de la syllabe.
    6: En phonétique, segment réalisé avec une occlusion ou une constriction, que l'on classe selon son lieu d'articulation, son mode et son voisement.
    7: Son que les grammairiens antiques jugeaient incapable de former une syllabe sans voyelle, d'où son nom ; le r syllabique du tchèque montre la limite de cette définition.
  childExample: Dans « ami », il y a deux voyelles et une seule consonne.
  example: On écrit « bel » devant une voyelle et « beau » devant une consonne.
  plainEtymology: Vient d'un mot latin qui veut dire « qui sonne avec », car elle accompagne une voyelle.
  etymology: Du latin consona, féminin de consonus, « qui sonne avec ».
  etymons: [{ dictId: latin, headword: consonus, meaning: qui sonne avec }]
  family: [consonance, consonantique, sonner]
- headword: conspuer
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Crier « hou ! » tous ensemble contre quelqu'un pour montrer sa colère.
    2: Crier en groupe contre une personne que l'on rejette.
    3: Manifester bruyamment et en public son hostilité envers quelqu'un.
    4: Accabler de cris de mépris, le plus souvent un personnage public, pour l'humilier.
    5: Couvrir collectivement de huées ; au figuré, dénoncer avec mépris. Plus fort que « siffler », le verbe vise la personne davantage que sa prestation.
    6: Huer publiquement. Pour l'historien des mobilisations, c'est, comme le charivari, une sanction sonore par laquelle une foule atteint l'honneur de celui qu'elle condamne.
    7: Du crachat que désignait le latin, le français n'a retenu que l'outrage public, passé du geste à la voix ; le verbe signifie aujourd'hui huer en foule.
  childExample: Furieux, les spectateurs se mettent à conspuer l'arbitre en criant « hou ! ».
  example: La foule attendait le ministre pour le conspuer aux cris de « Démission ! ».
  plainEtymology: Vient d'un verbe latin qui veut dire « cracher sur ».
  etymology: Du latin conspuere, « cracher sur », de spuere, « cracher ».
  etymons: [{ dictId: latin, headword: conspuere, meaning: cracher sur }]
  synonyms: [huer, siffler]
- headword: constellation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌌
  levels:
    1: Groupe d'étoiles qui semble former un dessin dans le ciel.
    2: Ensemble d'étoiles que l'on reconnaît à sa forme et qui porte un nom.
    3: Groupe d'étoiles qui, vues de la Terre, paraissent voisines et composent une figure.
    4: Figure conventionnelle réunissant des étoiles proches en apparence, mais souvent très éloignées les unes des autres.
    5: Groupement apparent d'étoiles, distinct de l'« amas », dont les astres sont physiquement liés ; au figuré, ensemble de points épars ou de personnes brillantes.
    6: En astronomie, chacune des quatre-vingt-huit régions entre lesquelles l'Union astronomique internationale a partagé le ciel, d'après les figures d'étoiles traditionnelles.
    7: D'abord position des astres censée régler une destinée, le mot passe de l'astrologie aux figures d'étoiles ; Walter Benjamin en fait l'image du rapport entre idées et phénomènes.
  childExample: Ces étoiles font partie de la constellation de la Grande Ourse.
  example: Bételgeuse est l'une des étoiles les plus brillantes de la constellation d'Orion.
  plainEtymology: Vient du mot latin qui veut dire « étoile ».
  etymology: Du bas latin constellatio, « position des astres », de stella, « étoile ».
  etymons: [{ dictId: latin, headword: constellatio, meaning: position des astres }, { dictId: latin, headword: stella, meaning: étoile }]
  family: [consteller, stellaire, étoile]
- headword: consterner
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Rendre si triste et si surpris qu'on ne sait plus quoi dire.
    2: Causer à la fois une mauvaise surprise et une grande tristesse.
    3: Plonger quelqu'un dans un abattement mêlé de stupeur.
    4: Accabler par une nouvelle désolante ou, avec une nuance de reproche, par un spectacle de bêtise.
    5: Frapper d'une stupeur douloureuse. Le verbe ajoute à « attrister » l'effet de surprise et laisse sans réaction, là où « indigner » pousse à protester.
    6: Jeter dans l'abattement. Dans les communiqués officiels, il sert, surtout au participe, à dire l'émotion devant un malheur sans encore désigner de responsable.
    7: Accabler de stupeur. Le latin évoquait l'affolement d'un cheval ou d'une foule ; le français a remplacé cette agitation par l'immobilité de celui qui reste atterré.
  childExample: L'incendie de l'école va consterner tout le village, qui l'aimait tant.
  example: Tant de bêtise a de quoi consterner les plus indulgents, qui en restent sans voix.
  plainEtymology: Vient d'un verbe latin qui veut dire « bouleverser ».
  etymology: Du latin consternare, « épouvanter, bouleverser ».
  etymons: [{ dictId: latin, headword: consternare, meaning: bouleverser }]
  synonyms: [atterrer, accabler, navrer]
  childSynonyms: [désoler]
  family: [consternation, consternant]
- headword: constitution
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 📜
  levels:
    1: Grand texte de règles qui dit comment un pays doit être dirigé.
    2: Loi la plus importante d'un pays, que toutes les autres doivent respecter.
    3: Ensemble des règles fondamentales qui organisent les pouvoirs d'un État.
    4: Texte suprême qui institue les pouvoirs publics, les limite et garantit les droits des citoyens.
    5: Loi fondamentale d'un État, écrite ou coutumière. Dans l'histoire française, elle se distingue de la « charte » de 1814, octroyée par le roi.
    6: En droit, au sens matériel, règles de dévolution et d'exercice du pouvoir ; au sens formel, norme suprême, révisable seulement selon une procédure spéciale.
    7: À Rome, acte législatif de l'empereur ; le XVIIIe siècle en fait la loi fondamentale de la nation, que la Déclaration de 1789 lie à la séparation des pouvoirs.
  childExample: La constitution d'un pays est le texte qui fixe les pouvoirs du président.
  example: Devenu indépendant, le pays se dota d'une constitution instaurant un régime parlementaire.
  otherSenses:
    - { minLevel: 3, text: "Action de former un ensemble, comme une équipe ou un dossier ; manière dont il est composé." }
    - { minLevel: 4, text: "État physique général d'une personne, robuste ou fragile." }
  plainEtymology: Vient d'un verbe latin qui veut dire « établir ».
  etymology: Du latin constitutio, « disposition, institution », de constituere, « établir ».
  etymons: [{ dictId: latin, headword: constitutio, meaning: institution }]
  synonyms: [loi fondamentale, charte]
  family: [constituer, constitutionnel, constituant]
- headword: consubstantiel
  partOfSpeech: adjective
  minLevel: 7
  forms: [consubstantielle]
  levels:
    1: Qui fait tellement partie d'une chose qu'on ne peut pas l'enlever, comme la chaleur du feu.
    2: Qui ne peut pas être séparé d'une chose, car il en fait partie.
    3: Qui est de même nature qu'une autre réalité et en est inséparable.
    4: Qui tient si intimement à un être que celui-ci, sans cela, ne serait plus lui-même.
    5: Au sens propre, de même substance ; par extension, indissociable. Plus fort qu'« inhérent », il suggère que deux réalités n'en font qu'une.
    6: En théologie chrétienne, qualifie les personnes de la Trinité, distinctes mais possédant une seule et même substance divine.
    7: De même substance. L'adjectif rend le grec ὁμοούσιος, adopté à Nicée en 325 contre Arius ; Montaigne le laïcise en l'appliquant au lien entre son livre et lui-même.
  childExample: Le risque de perdre est consubstantiel au jeu, l'un ne va jamais sans l'autre.
  example: Loin d'en être un accident, le désaccord est consubstantiel à la démocratie.
  plainEtymology: Vient d'un mot latin qui veut dire « de la même substance ».
  etymology: Du latin chrétien consubstantialis, formé sur substantia, « substance ».
  etymons: [{ dictId: latin, headword: consubstantialis, meaning: de même substance }, { dictId: latin, headword: substantia, meaning: substance }]
  synonyms: [inhérent, indissociable, inséparable]
  family: [substance, substantiel, consubstantialité]
- headword: contempler
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Regarder longtemps quelque chose de beau, comme un coucher de soleil.
    2: Regarder longuement, avec attention ou admiration.
    3: S'absorber dans l'observation d'un spectacle, d'un être ou d'une œuvre.
    4: Attacher sur quelque chose un regard calme et prolongé, proche de la méditation.
    5: Considérer longuement, par les yeux ou par l'esprit. Celui qui « observe » cherche un renseignement ; celui qui contemple n'attend rien d'autre que de voir.
    6: En esthétique, regarder un objet pour lui-même, sans désir de le posséder ni de s'en servir ; Schopenhauer y voit une trêve du vouloir.
    7: Regarder avec recueillement. Rattaché à l'espace que l'augure délimitait dans le ciel, le verbe latin servit à rendre le grec θεωρεῖν, puis la vision de Dieu chez les mystiques.
  childExample: Allongés dans l'herbe, nous passons des heures à contempler les étoiles.
  example: Parvenu au sommet, il s'assit pour contempler en silence l'immensité du paysage.
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder attentivement ».
  etymology: Du latin contemplari, « regarder attentivement », de templum, « espace d'observation tracé par l'augure ».
  etymons: [{ dictId: latin, headword: contemplari, meaning: regarder attentivement }, { dictId: latin, headword: templum, meaning: espace consacré }]
  synonyms: [admirer, considérer, regarder]
  family: [contemplation, contemplatif, contemplateur]
- headword: contemporain
  partOfSpeech: adjective
  minLevel: 4
  forms: [contemporaine]
  levels:
    1: Qui vit à la même époque qu'un autre, comme toi et tes camarades.
    2: Qui est de la même époque que quelqu'un ou quelque chose.
    3: Qui existe ou se produit dans la même période qu'une personne ou un événement.
    4: Qui partage l'époque d'un autre ; sans autre précision, qui partage la nôtre.
    5: Qui est du même temps. « Simultané » vaut pour un instant, non pour une époque, et « moderne » ajoute une idée de nouveauté.
    6: En histoire, qualifie une source datant du temps des faits ; l'usage universitaire français nomme aussi de la sorte la période ouverte en 1789.
    7: D'abord relatif, « du même temps que », l'adjectif s'est employé absolument pour le présent, jusqu'à nommer en art une catégorie esthétique plutôt qu'une date.
  childExample: Molière était contemporain de Louis XIV, ils ont vécu à la même époque.
  example: Ce récit, contemporain des faits, fut rédigé l'année même de la bataille.
  otherSenses:
    - { minLevel: 3, text: "Qui appartient à l'époque actuelle." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Personne qui vit à la même époque qu'une autre." }
  plainEtymology: Vient de deux mots latins qui veulent dire « avec » et « temps ».
  etymology: Du latin contemporaneus, « du même temps », formé sur tempus, « temps ».
  etymons: [{ dictId: latin, headword: contemporaneus, meaning: du même temps }, { dictId: latin, headword: tempus, meaning: temps }]
  synonyms: [concomitant, simultané]
  family: [contemporanéité, temps, temporel]
- headword: contempteur
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  forms: [contemptrice]
  levels:
    1: Personne qui répète partout qu'une chose ne vaut rien, par exemple la télévision.
    2: Personne qui méprise quelque chose et en dit du mal.
    3: Personne qui critique avec mépris une idée, une valeur ou une institution.
    4: Adversaire hautain de ce que les autres respectent ou admirent.
    5: Celui qui professe son mépris pour quelque chose. Le « détracteur » cherche à diminuer un mérite ; le contempteur nie qu'il y en ait un.
    6: En histoire littéraire, figure du moraliste ou du pamphlétaire qui méprise son siècle et tire son autorité de cet isolement, tel Léon Bloy face au bourgeois.
    7: Celui qui méprise. Virgile qualifie ainsi Mézence, qui brave les dieux ; les traducteurs de Nietzsche ont repris ce latinisme pour ceux qui dénigrent le corps.
  childExample: Grand contempteur des jeux vidéo, mon oncle répète qu'ils ne valent rien.
  example: Féroce contempteur de la bêtise bourgeoise, Flaubert l'accable de son mépris.
  plainEtymology: Vient d'un verbe latin qui veut dire « mépriser ».
  etymology: Du latin contemptor, « celui qui méprise », de contemnere, « mépriser ».
  etymons: [{ dictId: latin, headword: contemptor, meaning: celui qui méprise }, { dictId: latin, headword: contemnere, meaning: mépriser }]
  synonyms: [détracteur, dénigreur]
- headword: contester
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire qu'on n'est pas d'accord, comme un joueur qui refuse la décision de l'arbitre.
    2: Refuser d'admettre qu'une chose est vraie ou juste.
    3: Mettre en cause l'exactitude d'un fait ou la validité d'une décision.
    4: S'opposer ouvertement à une affirmation ou à une autorité dont on ne reconnaît pas le bien-fondé.
    5: Refuser de tenir pour établi. « Nier » déclare faux et « réfuter » le démontre ; contester ouvre seulement la discussion.
    6: En droit, opposer une prétention contraire à un acte ou à un droit allégué, ce qui fait naître un litige à trancher.
    7: Mettre en cause. Issu de la procédure romaine, où l'instance se nouait devant témoins, le verbe s'emploie absolument, surtout depuis 1968, pour le refus de l'ordre établi.
  childExample: Sûr que le but était valable, le joueur court contester la décision de l'arbitre.
  example: Les héritiers lésés ont saisi le tribunal pour contester le testament.
  plainEtymology: Vient d'un verbe latin qui veut dire « prendre à témoin ».
  etymology: Du latin contestari, « prendre à témoin », de testis, « témoin ».
  etymons: [{ dictId: latin, headword: contestari, meaning: prendre à témoin }, { dictId: latin, headword: testis, meaning: témoin }]
  synonyms: [discuter, récuser]
  family: [contestation, contestataire, incontestable]
- headword: continent
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌍
  levels:
    1: Immense morceau de terre bordé par les océans, comme l'Afrique.
    2: Chacune des très grandes étendues de terre de notre planète.
    3: Vaste masse de terres émergées, limitée par un ou plusieurs océans.
    4: Grande division des terres du globe, dont le nombre et les limites varient selon les conventions.
    5: Vaste terre d'un seul tenant, par opposition à l'« île » ; au figuré, domaine immense qui reste à explorer.
    6: En géologie, grand ensemble de croûte épaisse et peu dense, comprenant les terres émergées et leurs marges sous-marines.
    7: D'abord « terre continente », c'est-à-dire continue, le mot s'est confondu avec les parties du monde, découpage culturel qui sépare l'Europe de l'Asie sans qu'aucun océan les divise.
  childExample: L'Asie est le plus grand continent de la Terre.
  example: L'Antarctique est le seul continent dépourvu de population permanente.
  otherSenses:
    - { minLevel: 3, text: "La terre ferme, pour les habitants d'une île voisine." }
  plainEtymology: Vient de mots latins qui veulent dire « terre d'un seul morceau ».
  etymology: Du latin continens, « terre ferme », participe de continere, « tenir ensemble ».
  etymons: [{ dictId: latin, headword: continens, meaning: terre ferme }]
  family: [continental, intercontinental, sous-continent]
- headword: contingence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Le fait qu'une chose aurait pu ne pas arriver, comme croiser un ami dans la rue.
    2: Le fait qu'une chose puisse arriver ou ne pas arriver.
    3: Caractère de ce qui pourrait ne pas exister ou être différent.
    4: Absence de nécessité d'un être ou d'un événement, qui donne le sentiment de sa fragilité.
    5: Caractère de ce qui n'est ni nécessaire ni impossible. La notion est plus large que le « hasard », puisqu'elle englobe aussi les actes libres.
    6: En logique modale, statut d'une proposition vraie dans au moins un monde possible et fausse dans au moins un autre.
    7: Possibilité de ne pas être. Leibniz remonte de celle du monde à un être nécessaire ; Sartre, dans La Nausée, y découvre au contraire la gratuité de l'existence.
  childExample: Nous aurions pu ne jamais nous rencontrer, voilà ce qu'on appelle la contingence.
  example: Contre ceux qui croient tout nécessaire, l'historien rappelle la contingence des événements.
  otherSenses:
    - { minLevel: 5, text: "Au pluriel, petits événements imprévus et soucis matériels de la vie courante." }
  plainEtymology: Vient d'un verbe latin qui veut dire « arriver, se produire ».
  etymology: Du bas latin contingentia, de contingere, « toucher, échoir ».
  etymons: [{ dictId: latin, headword: contingentia, meaning: éventualité }, { dictId: latin, headword: contingere, meaning: échoir }]
  synonyms: [éventualité, hasard]
  family: [contingent, contingenter]
- headword: contradiction
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Deux choses impossibles ensemble, comme dire « il pleut » et « il ne pleut pas ».
    2: Opposition entre deux idées qui ne peuvent pas être vraies en même temps.
    3: Incompatibilité entre deux affirmations, ou entre des paroles et des actes.
    4: Désaccord interne qui affaiblit un raisonnement ou révèle les tiraillements d'une personne.
    5: Rapport entre deux énoncés dont l'un nie ce que l'autre affirme. Le « paradoxe » peut ne heurter que l'opinion ; elle heurte la raison même.
    6: En logique classique, formule toujours fausse, telle la conjonction d'une proposition et de sa négation, dont on peut déduire n'importe quoi.
    7: Affirmation et négation du même sous le même rapport. Aristote fait de son exclusion le plus ferme des principes ; Hegel y voit la racine de tout mouvement.
  childExample: Tu dis détester le chocolat et tu en redemandes, quelle contradiction !
  example: La seconde déposition du témoin est en contradiction flagrante avec la première.
  otherSenses:
    - { minLevel: 4, text: "Action de s'opposer à ce que dit quelqu'un." }
  plainEtymology: Vient d'un verbe latin qui veut dire « parler contre ».
  etymology: Du latin contradictio, « objection », de contradicere, « parler contre ».
  etymons: [{ dictId: latin, headword: contradictio, meaning: objection }]
  synonyms: [incohérence, incompatibilité, antinomie]
  childSynonyms: [opposition]
  family: [contredire, contradictoire, contradicteur]
- headword: contraindre
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Forcer quelqu'un à faire une chose, comme l'orage qui nous oblige à rentrer.
    2: Obliger quelqu'un à faire ce qu'il ne veut pas.
    3: Amener une personne, par la force ou la pression, à agir contre sa volonté.
    4: Ôter tout choix à quelqu'un, que la pression vienne d'autrui ou des circonstances.
    5: Faire agir malgré soi ; en style littéraire, réprimer un sentiment. En toute rigueur, le devoir « oblige » un être libre, tandis que la force contraint.
    6: En droit, forcer un débiteur à s'exécuter par les voies légales, telles que la saisie ou l'astreinte.
    7: Forcer, d'après l'image latine du lien qui serre. Durkheim fait de ce pouvoir, exercé du dehors sur l'individu, le signe auquel se reconnaît le fait social.
  childExample: La tempête va contraindre les pêcheurs à rester au port malgré eux.
  example: Seule une décision de justice pourra le contraindre à payer ce qu'il doit.
  plainEtymology: Vient d'un verbe latin qui veut dire « serrer, attacher ».
  etymology: Du latin constringere, « enserrer », de stringere, « serrer ».
  etymons: [{ dictId: latin, headword: constringere, meaning: enserrer }]
  synonyms: [forcer, obliger, astreindre]
  family: [contrainte, contraignant]
- headword: contredire
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Répondre « non, c'est faux ! » à ce que quelqu'un vient de dire.
    2: Dire le contraire de ce qu'affirme une autre personne.
    3: S'opposer à quelqu'un en soutenant l'inverse de ses propos.
    4: Prendre le contre-pied d'une affirmation, par conviction ou par simple goût de l'opposition.
    5: Affirmer l'opposé de ce qu'un autre avance ; en parlant des faits, infirmer. On peut le faire sans preuve, ce qui n'est pas le cas de « réfuter ».
    6: En procédure, discuter et combattre les allégations de l'adversaire ; chaque partie doit en avoir eu la possibilité pour que le procès soit équitable.
    7: Opposer une parole à une autre. L'ancienne langue y entendait aussi « refuser, empêcher » ; Antisthène soutenait, par paradoxe, que la chose est logiquement impossible.
  childExample: Quand je dis blanc, ma sœur dit noir, juste pour me contredire.
  example: Tous savaient que le directeur avait tort, mais nul n'osa le contredire.
  otherSenses:
    - { minLevel: 4, text: "À la forme pronominale, tenir des propos incompatibles entre eux." }
  plainEtymology: Vient d'un verbe latin qui veut dire « parler contre ».
  etymology: Du latin contradicere, de contra, « contre », et dicere, « dire ».
  etymons: [{ dictId: latin, headword: contradicere, meaning: parler contre }]
  synonyms: [démentir, contester]
  family: [contradiction, contradictoire, dire]
- headword: contrition
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Gros chagrin d'avoir mal agi, comme après avoir fait pleurer un ami.
    2: Regret sincère d'une faute que l'on a commise.
    3: Douleur profonde d'avoir mal agi, accompagnée de la volonté de ne pas recommencer.
    4: Repentir humble, à coloration religieuse, dont on raille parfois les démonstrations publiques.
    5: Vif regret d'un péché ou d'une faute. Le « remords » enferme dans le tourment du passé ; elle se tourne vers le pardon.
    6: En théologie catholique, douleur d'avoir péché, dite parfaite quand elle naît de l'amour de Dieu, et attrition quand elle naît de la peur du châtiment.
    7: Repentir pensé comme un broiement, d'après le cœur brisé des Psaumes ; le concile de Trente le compte, avec la confession et la satisfaction, parmi les actes du pénitent.
  childExample: Tête basse et plein de contrition, Paul demande pardon pour son mensonge.
  example: Après s'être confessée, elle récita son acte de contrition.
  plainEtymology: Vient d'un verbe latin qui veut dire « broyer », comme si le regret écrasait le cœur.
  etymology: Du latin chrétien contritio, « brisement », de conterere, « broyer ».
  etymons: [{ dictId: latin, headword: contritio, meaning: brisement }, { dictId: latin, headword: conterere, meaning: broyer }]
  synonyms: [repentir, repentance, remords]
  childSynonyms: [regret]
  family: [contrit, attrition]
- headword: controverse
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Longue discussion entre gens en désaccord, comme des savants sur la fin des dinosaures.
    2: Désaccord qui dure et où chacun défend ses idées.
    3: Discussion suivie et argumentée sur une question qui divise.
    4: Affrontement public et durable d'opinions, souvent passionné, sur un sujet savant ou moral.
    5: Débat prolongé entre thèses adverses. Elle porte en principe sur les arguments, tandis que la « polémique » s'en prend volontiers aux personnes.
    6: En sociologie des sciences, désaccord public entre spécialistes, dont l'étude montre comment un fait s'établit, ainsi entre Pasteur et Pouchet sur la génération spontanée.
    7: Débat contradictoire. Plaidoyer fictif dans les écoles de rhétorique romaines, elle devient avec la Réforme un genre théologique, où catholiques et protestants se réfutent point par point.
  childExample: Les savants se disputent depuis des années sur ce fossile, c'est une vraie controverse.
  example: La datation du manuscrit a suscité une vive controverse entre historiens.
  plainEtymology: Vient d'un mot latin qui veut dire « tourné contre ».
  etymology: Du latin controversia, « discussion, litige », de controversus, « tourné en sens contraire ».
  etymons: [{ dictId: latin, headword: controversia, meaning: litige }]
  synonyms: [débat, polémique, querelle]
  family: [controversé, controversiste]
- headword: convoiter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Avoir très envie d'une chose, comme du beau jouet d'un autre enfant.
    2: Désirer très fort une chose que l'on n'a pas.
    3: Désirer avidement ce qui appartient à autrui ou ce que plusieurs se disputent.
    4: Vouloir s'approprier un bien ou une place, souvent en secret et en guettant l'occasion.
    5: Désirer ardemment posséder. « Envier » regarde la personne qui détient le bien, alors que convoiter se fixe sur le bien lui-même.
    6: Désirer ce qu'un autre possède ou recherche ; selon la théorie mimétique de René Girard, c'est précisément ce rival qui rend l'objet désirable.
    7: Désirer le bien d'autrui. Dans les traductions du Décalogue, le verbe porte un interdit qui, à la différence de celui du vol, atteint l'intention avant tout acte.
  childExample: Le renard ne cesse de convoiter le fromage que tient le corbeau.
  example: Ils sont trois à convoiter en secret le fauteuil du directeur.
  plainEtymology: Vient d'un mot latin qui veut dire « désir ».
  etymology: De l'ancien français coveitier, issu d'un verbe populaire formé sur le latin cupiditas, « désir ».
  etymons: [{ dictId: latin, headword: cupiditas, meaning: désir }]
  synonyms: [désirer, guigner, ambitionner]
  family: [convoitise, cupide]
- headword: convoitise
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Très grande envie d'avoir une chose, qui fait briller les yeux devant une vitrine.
    2: Désir très fort de posséder quelque chose.
    3: Désir avide d'un bien, en particulier de celui d'autrui.
    4: Appétit de possession jugé excessif, qui se trahit dans le regard et fait naître les rivalités.
    5: Désir immodéré de posséder. Elle s'éveille devant un objet précis, tandis que la « cupidité » est un trait durable, tourné vers l'argent.
    6: En théologie morale, désir déréglé des biens sensibles ; la première épître de Jean distingue celle de la chair et celle des yeux.
    7: Désir de prendre, que le Moyen Âge distingue de l'avarice, désir de garder ; toutes deux sont peintes sur le mur du verger dans le Roman de la Rose.
  childExample: Devant le trésor, les yeux du pirate brillent de convoitise.
  example: Les mines de ce petit pays excitent la convoitise de ses voisins.
  plainEtymology: Vient d'un mot latin qui veut dire « désir ».
  etymology: De l'ancien français coveitise, qui remonte, comme convoiter, au latin cupiditas, « désir ».
  etymons: [{ dictId: latin, headword: cupiditas, meaning: désir }]
  synonyms: [avidité, envie, désir]
  family: [convoiter, cupidité]
- headword: cordial
  partOfSpeech: adjective
  minLevel: 4
  forms: [cordiale, cordiaux]
  levels:
    1: Gentil et chaleureux, comme un voisin qui t'accueille avec un grand sourire.
    2: Qui montre une sympathie sincère.
    3: Qui vient du cœur et exprime une bienveillance spontanée.
    4: Chaleureux et franc, sans aller jusqu'à l'intimité ; par ironie, se dit aussi d'une haine bien sentie.
    5: Qui témoigne d'une sympathie ouverte. Il dit plus que « courtois », limité aux formes, et moins qu'« affectueux », qui suppose un attachement.
    6: En diplomatie, qualifie des rapports amicaux qui n'impliquent pas d'alliance formelle, comme l'entente conclue en 1904 entre la France et le Royaume-Uni.
    7: D'abord médical, « qui fortifie le cœur », l'adjectif a suivi le passage de l'organe au sentiment pour signifier chaleureux, avant de s'user dans les formules épistolaires.
  childExample: Avec un grand sourire, le voisin nous lance un bonjour cordial.
  example: Malgré leurs désaccords, l'entretien des deux présidents fut franc et cordial.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Boisson qui redonne des forces." }
  plainEtymology: Vient du mot latin qui veut dire « cœur ».
  etymology: Du latin médiéval cordialis, de cor, « cœur ».
  etymons: [{ dictId: latin, headword: cordialis, meaning: du cœur }, { dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [chaleureux, amical]
  family: [cordialement, cordialité, cœur]
- headword: corollaire
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Ce qui vient forcément avec autre chose, comme la vaisselle à laver après un repas.
    2: Résultat qui découle tout naturellement d'un fait.
    3: Conséquence directe et évidente d'un fait ou d'une affirmation.
    4: Suite inséparable d'un principe, qu'il faut accepter dès lors qu'on admet celui-ci.
    5: Proposition qui dérive immédiatement d'une autre ; par extension, contrepartie obligée. Le mot marque un lien plus étroit et plus nécessaire que « conséquence ».
    6: En mathématiques, énoncé qui se déduit presque sans effort d'un théorème, à l'inverse du lemme, qui en prépare la preuve.
    7: En latin, petite couronne offerte en gratification, d'où « supplément » ; Boèce applique le mot à la conclusion qu'une démonstration procure par surcroît.
  childExample: Avoir un chien a pour corollaire de devoir le promener chaque jour.
  example: La responsabilité est le corollaire de la liberté, dont elle découle directement.
  plainEtymology: Vient d'un mot latin qui désignait une petite couronne donnée en plus, comme cadeau.
  etymology: Du latin corollarium, « petite couronne, gratification », de corolla, diminutif de corona, « couronne ».
  etymons: [{ dictId: latin, headword: corollarium, meaning: gratification }, { dictId: latin, headword: corona, meaning: couronne }]
  synonyms: [conséquence, suite]
  family: [corolle, couronne]
- headword: corrélation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Lien entre deux choses qui changent ensemble, comme ta taille et ta pointure.
    2: Rapport entre deux faits qui varient en même temps.
    3: Relation entre deux phénomènes dont les variations s'accompagnent régulièrement.
    4: Lien observé entre deux séries de faits, qui ne prouve pas que l'une provoque l'autre.
    5: Variation conjointe de deux phénomènes. Symétrique, à la différence de la « causalité », elle peut tenir à un troisième facteur resté caché.
    6: En statistique, degré de liaison entre deux variables ; le coefficient de Pearson, compris entre −1 et 1, n'en mesure que la part linéaire.
    7: Rapport réciproque. Terme de scolastique, il désigne chez Cuvier la solidarité des organes d'un animal, avant que Galton n'en fasse une grandeur mesurable.
  childExample: Plus il fait chaud, plus on vend de glaces, il y a une corrélation entre les deux.
  example: Une corrélation statistique entre deux variables ne prouve pas un lien de cause à effet.
  plainEtymology: Vient de mots latins qui veulent dire « relation avec ».
  etymology: Du latin médiéval correlatio, « relation mutuelle », formé sur relatio, « rapport ».
  etymons: [{ dictId: latin, headword: correlatio, meaning: relation mutuelle }, { dictId: latin, headword: relatio, meaning: rapport }]
  synonyms: [correspondance, interdépendance, lien]
  family: [corréler, corrélatif, relation]
- headword: coruscant
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  forms: [coruscante]
  emoji: ✨
  levels:
    1: Qui brille très fort, comme un diamant en plein soleil.
    2: Qui lance de vifs éclats de lumière.
    3: Qui scintille d'une lumière intense et changeante.
    4: D'un éclat presque aveuglant ; le mot, très rare, a lui-même un air précieux.
    5: Qui jette des feux ; au figuré, d'un brillant recherché. Il ajoute à « étincelant » une idée de luxe et d'ostentation.
    6: Étincelant ; en critique littéraire, se dit d'un style qui éblouit par ses mots rares et ses images, comme celui de Huysmans.
    7: Latinisme signifiant « étincelant », remis en faveur au XIXe siècle ; le verbe latin disait à la fois le mouvement vif d'une arme brandie et l'éclair.
  childExample: Le dragon dort sur un trésor coruscant qui lance mille éclats.
  example: Le poète célèbre l'or coruscant des mosaïques, où la flamme des cierges allume des éclairs.
  plainEtymology: Vient d'un verbe latin qui veut dire « étinceler ».
  etymology: Du latin coruscans, participe présent de coruscare, « étinceler ».
  etymons: [{ dictId: latin, headword: coruscare, meaning: étinceler }]
  synonyms: [étincelant, scintillant, éclatant]
  childSynonyms: [brillant]
  family: [coruscation]
- headword: cosmogonie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Histoire qui raconte comment le ciel, la terre et la mer sont nés.
    2: Récit qui explique la naissance du monde.
    3: Mythe ou théorie exposant la formation de l'univers.
    4: Récit des origines du monde, où une civilisation exprime sa vision de l'ordre des choses.
    5: Explication de la genèse de l'univers. Elle raconte une naissance, tandis que la « cosmologie » étudie une structure et des lois.
    6: En histoire des religions, mythe de la formation du monde ; Mircea Eliade y voit le modèle que répètent les rites de fondation.
    7: Discours sur la naissance du monde, mêlé chez Hésiode à la généalogie des dieux ; avec Kant et Laplace, il devient hypothèse physique sur l'origine du système solaire.
  childExample: Dans cette cosmogonie, le monde naît d'un œuf géant.
  example: Selon la cosmogonie égyptienne, le monde a surgi d'un océan primordial.
  plainEtymology: Vient de deux mots grecs qui veulent dire « monde » et « naissance ».
  etymology: Du grec κοσμογονία, « naissance du monde », de κόσμος, « monde », et γόνος, « génération ».
  etymons: [{ dictId: greek, headword: κοσμογονία, meaning: naissance du monde }, { dictId: greek, headword: κόσμος, meaning: monde }]
  family: [cosmogonique, cosmos, cosmologie]
- headword: costaud
  partOfSpeech: adjective
  register: familiar
  minLevel: 2
  forms: [costaude]
  emoji: 💪
  levels:
    1: Qui a de gros muscles et peut porter des choses lourdes.
    2: Qui est fort et solidement bâti.
    3: Qui possède une forte carrure et une grande vigueur physique.
    4: Fort et massif ; se dit avec admiration, ou par politesse pour éviter « gros ».
    5: Physiquement fort ; au figuré, très compétent. Le mot évoque la carrure visible, là où « robuste » dit plutôt la résistance à la fatigue.
    6: Fort, bien charpenté. Les grammairiens relèvent son accord hésitant, l'usage disant d'une femme qu'elle est « costaud » aussi bien que « costaude ».
    7: Venu de l'argot du XIXe siècle, le mot peint l'homme fort par ses côtes, donc par son torse ; devenu familier, il s'est étendu aux objets et aux difficultés.
  childExample: Papa est assez costaud pour nous porter tous les deux sur son dos.
  example: Il faut un déménageur drôlement costaud pour soulever ce piano.
  otherSenses:
    - { minLevel: 2, text: "Solide, difficile à casser, en parlant d'un objet." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Homme fort et musclé." }
  plainEtymology: Vient du mot « côte », pour parler de quelqu'un qui a un large torse.
  etymology: Formé sur le radical de côte, du latin costa, peut-être sous l'influence de l'occitan.
  etymons: [{ dictId: latin, headword: costa, meaning: côte }]
  synonyms: [fort, robuste, vigoureux]
  family: [côte, costal]
- headword: courageux
  partOfSpeech: adjective
  minLevel: 2
  forms: [courageuse]
  levels:
    1: Qui agit même quand il a peur, comme un pompier devant les flammes.
    2: Qui fait face au danger ou à la douleur sans reculer.
    3: Qui montre de la force morale devant le danger, la souffrance ou la difficulté.
    4: Qui surmonte sa peur au nom de ce qu'il estime juste ; se dit aussi d'un acte ou d'un choix.
    5: Qui affronte l'épreuve avec fermeté. Il connaît le risque et l'assume, au contraire du « téméraire », qui le mesure mal.
    6: Dans l'éthique d'Aristote, qualifie celui qui tient ferme devant le danger pour un noble motif, à égale distance de la lâcheté et de la témérité.
    7: Ferme devant le péril. L'adjectif repose sur l'ancienne idée du cœur comme siège de la vaillance, encore vive dans le « Rodrigue, as-tu du cœur ? » de Corneille.
  childExample: Le chevalier est si courageux qu'il affronte le dragon malgré sa peur.
  example: Un passant courageux a plongé dans le fleuve glacé pour sauver l'enfant.
  otherSenses:
    - { minLevel: 2, text: "Qui travaille avec énergie, sans craindre l'effort." }
  plainEtymology: Vient de « courage », lui-même formé sur le mot « cœur ».
  etymology: Dérivé de courage, formé sur cœur, du latin cor.
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [brave, vaillant, valeureux]
  family: [courage, courageusement, encourager, décourager]
- headword: courroux
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 5
  levels:
    1: Très grande colère, comme celle d'un roi dans un conte.
    2: Colère violente d'une personne offensée.
    3: Vive irritation contre l'auteur d'une offense.
    4: Colère majestueuse et menaçante, prêtée surtout aux dieux et aux puissants.
    5: Colère imposante ; en poésie, déchaînement des flots. Le mot garde une dignité que n'ont ni la « rage » ni la « fureur », où l'on ne se possède plus.
    6: Dans la tragédie classique, nom noble de la colère, que la rime associe volontiers à « époux », « jaloux » ou « genoux ».
    7: En ancien français, trouble de l'âme allant du chagrin à l'irritation ; restreint à ce dernier sens, il s'est réfugié dans le style élevé quand « colère » s'est imposé.
  childExample: Le roi est furieux, et tout le château tremble devant son courroux.
  example: Les marins offraient des sacrifices pour apaiser le courroux de Poséidon.
  plainEtymology: Vient d'un verbe latin qui veut dire « abîmer », car la colère trouble le cœur.
  etymology: Tiré de courroucer, qui remonte à un dérivé populaire du latin corrumpere, « altérer ».
  etymons: [{ dictId: latin, headword: corrumpere, meaning: altérer }]
  synonyms: [colère, fureur, ire]
  family: [courroucer, courroucé]
- headword: courtois
  partOfSpeech: adjective
  minLevel: 3
  forms: [courtoise]
  levels:
    1: Très poli, comme quelqu'un qui salue et tient la porte aux autres.
    2: Qui parle et agit avec beaucoup de politesse.
    3: Qui fait preuve d'une politesse délicate et attentive.
    4: D'une politesse raffinée, maintenue même dans le désaccord, et parfois un peu distante.
    5: Qui traite autrui avec des égards. L'homme « poli » respecte les usages ; l'homme courtois y met de l'élégance et de la prévenance.
    6: En littérature médiévale, conforme à l'idéal de raffinement des cours, où le chevalier sert sa dame avec mesure, générosité et discrétion.
    7: Proprement « de la cour », par opposition à « vilain », l'adjectif a changé une distinction sociale en qualité morale, avant de ne plus dire que la politesse.
  childExample: Toujours courtois, Hugo salue la dame et lui tient la porte.
  example: Le débat est resté courtois, aucun candidat n'ayant coupé la parole à l'autre.
  otherSenses:
    - { minLevel: 3, text: "Se dit de la littérature du Moyen Âge qui célèbre l'amour du chevalier pour sa dame." }
  plainEtymology: Vient du mot « cour », car il fallait de bonnes manières à la cour du roi.
  etymology: De l'ancien français cort, « cour », issu du latin cohors, « enclos, troupe ».
  etymons: [{ dictId: latin, headword: cohors, meaning: enclos }]
  synonyms: [poli, affable, civil]
  family: [courtoisie, discourtois, cour, courtisan]
- headword: crainte
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Peur qu'une chose désagréable arrive, comme de tomber de vélo.
    2: Inquiétude que l'on ressent en pensant à un danger.
    3: Sentiment pénible causé par l'attente d'un mal possible.
    4: Peur réfléchie et contenue, parfois mêlée de respect devant plus puissant que soi.
    5: Appréhension d'un mal à venir. Elle suppose qu'on se représente le danger, tandis que la « frayeur » saisit avant toute réflexion.
    6: Chez Spinoza, tristesse inconstante née de l'idée d'une chose dont l'issue est douteuse ; elle ne va jamais sans espoir.
    7: Attente d'un mal, mais aussi révérence ; la théologie a distingué la forme servile, qui redoute le châtiment, de la forme filiale, qui redoute d'offenser.
  childExample: Approche sans crainte, ce chien ne mord pas.
  example: Elle marchait sur la pointe des pieds, de crainte de réveiller le bébé.
  plainEtymology: Vient de « craindre », issu d'un verbe latin qui veut dire « trembler ».
  etymology: Tiré de craindre, qui continue, sous une forme altérée en Gaule, le latin tremere, « trembler ».
  etymons: [{ dictId: latin, headword: tremere, meaning: trembler }]
  synonyms: [peur, appréhension, inquiétude]
  family: [craindre, craintif, craintivement]
- headword: craintif
  partOfSpeech: adjective
  minLevel: 3
  forms: [craintive]
  levels:
    1: Qui a vite peur, comme un lapin qui se cache au moindre bruit.
    2: Qui s'effraie facilement.
    3: Qui est porté par son caractère à redouter le danger.
    4: Sujet à la peur, d'une manière qui inspire plutôt la compassion que le blâme.
    5: Enclin à s'alarmer ; se dit aussi du regard ou du geste qui le trahit. Le mot n'a pas la valeur de reproche de « lâche ».
    6: En comportement animal, qualifie un individu qui répond à la nouveauté par la fuite ou l'immobilité, souvent faute de socialisation précoce.
    7: Porté à la peur. Le suffixe change une émotion en disposition ; l'adjectif occupe la place qu'a laissée « timide » en se spécialisant dans la gêne sociale.
  childExample: Ce chaton craintif file sous le lit au moindre bruit.
  example: Maltraité dans sa jeunesse, ce chien est resté craintif et tremble dès qu'on l'approche.
  plainEtymology: Vient du mot « crainte », qui veut dire « peur ».
  etymology: Dérivé de crainte, de craindre, qui remonte au latin tremere, « trembler ».
  etymons: [{ dictId: latin, headword: tremere, meaning: trembler }]
  synonyms: [peureux, timoré]
  family: [crainte, craindre, craintivement]
- headword: crédule
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui croit tout ce qu'on lui raconte, même que les vaches volent.
    2: Qui croit trop facilement les autres.
    3: Qui tient pour vrai ce qu'on lui dit, sans le vérifier.
    4: Dépourvu d'esprit critique, au point d'offrir une proie facile aux trompeurs.
    5: Trop prompt à croire. « Confiant » nomme une qualité du cœur et « naïf » un manque d'expérience ; crédule désigne une faiblesse du jugement.
    6: En épistémologie du témoignage, se dit de celui qui accorde à une source plus de foi que ne le justifie sa fiabilité.
    7: Qui croit sans examen. Cible de Bayle et de Fontenelle, ce travers se distingue de la foi du « croyant », alors qu'« incrédule » sert de contraire aux deux mots.
  childExample: Léo est si crédule qu'il m'a cru quand j'ai dit que mon chat parlait.
  example: Le charlatan vendait ses élixirs à un public crédule, prêt à gober toutes ses promesses.
  plainEtymology: Vient du verbe latin qui veut dire « croire ».
  etymology: Du latin credulus, « qui croit aisément », de credere, « croire ».
  etymons: [{ dictId: latin, headword: credulus, meaning: qui croit aisément }]
  synonyms: [naïf, candide]
  family: [crédulité, incrédule, crédible, croire]
- headword: crépusculaire
  partOfSpeech: adjective
  minLevel: 5
  emoji: 🌆
  levels:
    1: Qui ressemble à la faible lumière du soir, quand le soleil vient de se coucher.
    2: Qui appartient au moment où le jour tombe.
    3: Propre à la lueur incertaine qui suit le coucher du soleil.
    4: Qui a la pâleur du jour finissant et en évoque la mélancolie.
    5: Relatif à la tombée du jour ; au figuré, proche de sa fin. Il prête au déclin une beauté que « décadent » remplace par un blâme.
    6: Propre au demi-jour. La zoologie le dit des espèces actives à l'aube et au soir ; la psychiatrie, d'un état où la conscience est obscurcie.
    7: Relatif à la lumière douteuse du matin comme du soir, l'adjectif n'a guère retenu que le couchant, d'où son emploi pour les œuvres qui peignent un monde finissant.
  childExample: Le soleil s'est couché, et une lumière crépusculaire éclaire encore le jardin.
  example: Entre chien et loup, une clarté crépusculaire baignait les toits.
  otherSenses:
    - { minLevel: 5, text: "Qui est sur son déclin, qui évoque la fin d'une vie ou d'une époque." }
  plainEtymology: Vient de « crépuscule », le moment où la nuit tombe.
  etymology: Dérivé de crépuscule, du latin crepusculum, « demi-jour ».
  etymons: [{ dictId: latin, headword: crepusculum, meaning: demi-jour }]
  synonyms: [vespéral, déclinant]
  family: [crépuscule]
- headword: cristal
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  forms: [cristaux]
  emoji: 💎
  levels:
    1: Pierre souvent transparente, avec des faces bien lisses qui se sont formées toutes seules.
    2: Morceau de minéral qui a naturellement une forme géométrique.
    3: Solide limité par des faces planes régulières, comme le quartz, le sel ou la glace.
    4: Solide dont la forme régulière reflète l'ordre des atomes ; il symbolise la pureté.
    5: Solide à structure ordonnée, par opposition au « verre », qui est amorphe ; au figuré, image de la limpidité d'une eau ou d'une voix.
    6: En physique, solide dont les atomes sont ordonnés à grande distance, d'ordinaire par répétition d'une maille, ce que révèle la diffraction des rayons X.
    7: Les Anciens prenaient le quartz pour une glace à jamais durcie, d'où ce nom ; avec Haüy, le solide se définit par sa géométrie interne plutôt que par sa transparence.
  childExample: Dans la grotte, j'ai trouvé un cristal de quartz aux faces bien lisses.
  example: Au microscope, chaque cristal de sel a la forme d'un petit cube.
  otherSenses:
    - { minLevel: 2, text: "Verre très pur et brillant, qui tinte quand on le frappe doucement." }
  plainEtymology: Vient d'un mot grec qui veut dire « glace ».
  etymology: Du latin crystallus, emprunté au grec κρύσταλλος, « glace ».
  etymons: [{ dictId: latin, headword: crystallus, meaning: cristal de roche }, { dictId: greek, headword: κρύσταλλος, meaning: glace }]
  family: [cristallin, cristalliser, cristallisation]
- headword: critère
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Ce que tu regardes pour choisir ou trier, comme la couleur pour ranger des billes.
    2: Point sur lequel on s'appuie pour choisir, classer ou juger.
    3: Caractère qui permet de distinguer une chose d'une autre ou de l'évaluer.
    4: Principe de jugement dont le choix, rarement neutre, oriente le résultat d'un classement.
    5: Marque d'après laquelle on décide. L'« indice » rend seulement une conclusion probable ; le critère est censé suffire à trancher.
    6: En mathématiques, condition commode à vérifier qui permet d'établir une propriété, comme la divisibilité d'un entier ou la convergence d'une série.
    7: Moyen de discerner le vrai du faux, enjeu majeur de la philosophie hellénistique ; les sceptiques objectaient qu'il en faudrait un second pour garantir le premier, à l'infini.
  childExample: Pour trier mes billes, j'ai choisi un seul critère, la couleur.
  example: L'expérience est le premier critère de sélection des candidats.
  plainEtymology: Vient d'un verbe grec qui veut dire « trier, juger ».
  etymology: Par le latin savant, du grec κριτήριον, « moyen de juger », de κρίνω, « trier, juger ».
  etymons: [{ dictId: greek, headword: κριτήριον, meaning: moyen de juger }, { dictId: greek, headword: κρίνω, meaning: juger }]
  synonyms: [pierre de touche, norme]
  family: [critérium, critique]
- headword: critique
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Remarque qui dit ce qui ne va pas, comme « ton dessin est trop sombre ».
    2: Avis qui montre les défauts d'une personne ou d'une chose.
    3: Jugement, le plus souvent défavorable, porté sur une conduite, une idée ou un travail.
    4: Appréciation qui relève des faiblesses, pour blâmer ou, si elle est constructive, pour faire progresser.
    5: Jugement défavorable et, plus largement, examen raisonné. Elle s'appuie sur des motifs discutables par tous, quand le « reproche » exprime un grief personnel.
    6: Examen qui éprouve la valeur d'une chose. En histoire, elle est externe quand elle vérifie l'authenticité d'un document, interne quand elle en pèse le contenu.
    7: Art de juger, d'abord appliqué aux textes par les philologues ; Kant en fait l'examen des pouvoirs de la raison par elle-même, tandis que l'usage courant retient le blâme.
  childExample: Dire que mon gâteau est trop sec, c'est une critique, pas un compliment.
  example: Il accepte volontiers une critique, pourvu qu'elle soit constructive.
  otherSenses:
    - { minLevel: 3, text: "Art de juger les œuvres ; article qui donne un avis sur un livre ou un film." }
    - { partOfSpeech: noun, gender: both, minLevel: 3, text: "Personne dont le métier est de juger des œuvres." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Grave et décisif, en parlant d'une situation ou de l'état d'un malade." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui n'admet rien sans l'avoir examiné." }
  plainEtymology: Vient d'un mot grec qui veut dire « capable de juger ».
  etymology: Du latin criticus, emprunté au grec κριτικός, « capable de juger ».
  etymons: [{ dictId: latin, headword: criticus, meaning: juge des écrits }, { dictId: greek, headword: κριτικός, meaning: capable de juger }]
  synonyms: [reproche, blâme, objection]
  family: [critiquer, critiquable, autocritique, critère]
- headword: cruauté
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Grande méchanceté de celui qui aime faire mal, comme l'ogre des contes.
    2: Méchanceté d'une personne qui fait souffrir sans pitié.
    3: Tendance à infliger la souffrance ou à y prendre plaisir.
    4: Disposition à faire souffrir sciemment, avec plaisir ou avec une froide indifférence.
    5: Penchant à faire souffrir ; au figuré, dureté du sort. La « violence » peut n'être qu'un moyen, tandis qu'elle prend la douleur pour fin.
    6: En droit pénal, caractère d'un acte commis dans l'intention de faire souffrir ; envers un animal domestique, il constitue un délit, plus grave que les mauvais traitements.
    7: Goût de faire souffrir, où Montaigne voit l'extrême de tous les vices ; Artaud détourne le mot pour nommer la rigueur implacable qu'il exige du théâtre.
  childExample: Faire souffrir un animal pour s'amuser, c'est de la cruauté.
  example: Le tyran tourmentait ses prisonniers avec un raffinement de cruauté.
  plainEtymology: Vient d'un mot latin de la famille de « cru », qui voulait dire « saignant ».
  etymology: Du latin crudelitas, « dureté », de crudelis, « cruel », lui-même de crudus, « saignant ».
  etymons: [{ dictId: latin, headword: crudelitas, meaning: dureté }]
  synonyms: [férocité, barbarie, inhumanité]
  childSynonyms: [méchanceté]
  family: [cruel, cruellement]
- headword: crue
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Moment où l'eau d'une rivière monte beaucoup, après de grosses pluies.
    2: Forte montée de l'eau d'un fleuve ou d'une rivière.
    3: Élévation du niveau d'un cours d'eau, due aux pluies ou à la fonte des neiges.
    4: Gonflement saisonnier ou soudain d'un cours d'eau, qui peut fertiliser les terres comme les ravager.
    5: Hausse du débit d'une rivière, à l'opposé de l'étiage. Elle ne devient « inondation » que si l'eau sort du lit.
    6: En hydrologie, épisode de fort débit caractérisé par sa période de retour ; dite centennale, elle a chaque année une chance sur cent d'être atteinte.
    7: Participe substantivé de « croître », le mot a désigné toute augmentation, y compris celle de l'impôt sous l'Ancien Régime, avant de se restreindre à la montée des eaux.
  childExample: Il a tant plu que la rivière est en crue.
  example: En 1910, la grande crue de la Seine inonda des quartiers entiers de Paris.
  plainEtymology: Vient du verbe « croître », qui veut dire « grandir ».
  etymology: Participe passé féminin de croître, du latin crescere, « grandir ».
  etymons: [{ dictId: latin, headword: crescere, meaning: grandir }]
  synonyms: [montée des eaux, hautes eaux]
  family: [croître, décrue, croissance]
- headword: cruel
  partOfSpeech: adjective
  minLevel: 2
  forms: [cruelle]
  levels:
    1: Très méchant, qui aime faire du mal, comme la reine dans Blanche-Neige.
    2: Qui fait souffrir les autres sans avoir pitié.
    3: Qui prend plaisir à causer ou à voir la souffrance.
    4: Qui inflige la douleur en connaissance de cause, par ses actes ou par ses mots.
    5: Qui se plaît à faire souffrir ; d'une chose, très douloureux. « Féroce » évoque l'instinct de la bête, alors que cruel admet le calcul.
    6: En droit international, qualifie, avec « inhumain » et « dégradant », un traitement prohibé parce qu'il inflige de graves souffrances physiques ou mentales.
    7: Impitoyable. Lié en latin à l'idée du sang versé, l'adjectif s'est adouci dans la langue galante classique jusqu'à désigner la personne aimée qui reste insensible.
  childExample: L'ogre cruel rit en voyant pleurer ses prisonniers.
  example: Il faut être cruel pour prendre plaisir à tourmenter une bête sans défense.
  otherSenses:
    - { minLevel: 3, text: "Qui cause une grande douleur, en parlant d'une perte ou d'une épreuve." }
  plainEtymology: Vient d'un mot latin qui voulait dire « qui aime le sang ».
  etymology: Du latin crudelis, « impitoyable », de crudus, « cru, saignant ».
  etymons: [{ dictId: latin, headword: crudelis, meaning: impitoyable }]
  synonyms: [féroce, impitoyable, inhumain]
  childSynonyms: [méchant]
  family: [cruauté, cruellement]
- headword: cupide
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🤑
  levels:
    1: Qui veut toujours plus d'argent, comme un pirate qui n'a jamais assez d'or.
    2: Qui ne pense qu'à s'enrichir.
    3: Qui a un désir excessif d'argent et de richesses.
    4: Avide de gain au point d'en oublier tout scrupule ; le terme est nettement péjoratif.
    5: Possédé par le désir de s'enrichir. L'« avare » souffre de dépenser ce qu'il a ; l'homme cupide, de ne pas avoir davantage.
    6: En criminologie, qualifie le mobile d'un acte commis par appât du gain, par opposition aux mobiles passionnels ou idéologiques.
    7: Le latin le disait de tout désir vif, même celui d'apprendre ; le français l'a réduit à la soif d'argent, laissant l'amour à son parent Cupidon.
  childExample: Le marchand cupide a dix coffres d'or et en veut encore plus.
  example: Un héritier cupide guettait la fortune de la vieille dame.
  plainEtymology: Vient d'un verbe latin qui veut dire « désirer ».
  etymology: Du latin cupidus, « désireux, avide », de cupere, « désirer ».
  etymons: [{ dictId: latin, headword: cupidus, meaning: avide }]
  synonyms: [avide, rapace]
  family: [cupidité, cupidement]
- headword: cupidité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Envie d'avoir toujours plus d'argent, même quand ses coffres sont pleins.
    2: Désir exagéré de devenir riche.
    3: Recherche immodérée du gain et des richesses.
    4: Passion insatiable de l'argent, condamnée parce qu'elle étouffe les scrupules.
    5: Soif d'acquérir des richesses. Elle pousse à prendre et à risquer, tandis que l'« avarice » pousse à retenir.
    6: Appétit illimité du gain. Max Weber, qui le trouve à toutes les époques, refuse de le confondre avec l'esprit du capitalisme, fondé sur le calcul rationnel.
    7: Chez Augustin, le mot latin nomme tout amour détourné de Dieu, par opposition à la charité ; le français moderne l'a restreint à l'amour de l'argent.
  childExample: Par cupidité, le fermier tua la poule qui pondait des œufs d'or.
  example: La cupidité des spéculateurs, jamais rassasiés de profits, a ruiné des milliers d'épargnants.
  plainEtymology: Vient d'un mot latin qui veut dire « désir ».
  etymology: Du latin cupiditas, « désir, avidité », de cupere, « désirer ».
  etymons: [{ dictId: latin, headword: cupiditas, meaning: désir }]
  synonyms: [avidité, rapacité]
  family: [cupide, cupidement]
- headword: curiosité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Envie de savoir, qui fait poser des questions ou ouvrir une boîte fermée.
    2: Envie d'apprendre et de découvrir des choses nouvelles.
    3: Désir de connaître ou de comprendre ce que l'on ignore.
    4: Désir de savoir, loué quand il ouvre l'esprit, blâmé quand il vise les secrets d'autrui.
    5: Appétit de connaître. Plus mobile que l'« intérêt », qui s'attache durablement à un objet, elle est attirée par le nouveau et le caché.
    6: En psychologie, motivation à chercher de l'information sans récompense extérieure, éveillée par la nouveauté ou par la conscience d'une lacune.
    7: Désir de savoir qu'Augustin condamne comme convoitise des yeux et que l'âge moderne réhabilite, des cabinets de collectionneurs à la science des Lumières.
  childExample: Poussée par la curiosité, Zoé ouvre la boîte pour savoir ce qu'elle contient.
  example: Ce titre mystérieux a piqué ma curiosité.
  otherSenses:
    - { minLevel: 3, text: "Objet ou lieu rare et étonnant, qui mérite d'être vu." }
  plainEtymology: Vient d'un mot latin qui veut dire « soin, attention ».
  etymology: Du latin curiositas, « désir de connaître », qui remonte à cura, « soin ».
  etymons: [{ dictId: latin, headword: curiositas, meaning: désir de connaître }, { dictId: latin, headword: cura, meaning: soin }]
  synonyms: [intérêt, soif de savoir]
  family: [curieux, curieusement]
- headword: cynique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui se moque du bien et du mal, comme un tricheur fier d'avoir triché.
    2: Qui se moque de la morale et n'a pas honte de le montrer.
    3: Qui brave ouvertement les principes moraux et les convenances.
    4: Qui ne croit pas aux bons sentiments et avoue ses calculs avec une franchise choquante.
    5: Qui affiche son mépris de la morale. Il est l'inverse de l'« hypocrite », lequel prend encore la peine de feindre la vertu.
    6: En analyse politique, qualifie l'acteur qui ne reconnaît que l'intérêt et traite sans scrupule les valeurs comme de simples instruments.
    7: D'abord dit des philosophes qui, tel Diogène, défiaient les conventions au nom de la vertu, l'adjectif n'a gardé que leur impudence et qualifie l'immoralité assumée.
  childExample: Ce tricheur cynique dit en riant que l'honnêteté ne sert à rien.
  example: Il faut être cynique pour se réjouir tout haut d'une guerre qui fait monter ses actions.
  otherSenses:
    - { minLevel: 5, text: "Qui appartient à l'école philosophique d'Antisthène et de Diogène." }
  plainEtymology: Vient du mot grec qui veut dire « chien », surnom de philosophes qui vivaient sans manières.
  etymology: Du latin cynicus, du grec κυνικός, « du chien », de κύων, « chien ».
  etymons: [{ dictId: latin, headword: cynicus, meaning: philosophe cynique }, { dictId: greek, headword: κύων, meaning: chien }]
  synonyms: [impudent, éhonté]
  family: [cynisme, cyniquement]
- headword: cynisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Attitude de celui qui agit mal et s'en vante, comme un menteur fier de ses mensonges.
    2: Façon de se moquer de la morale sans aucune honte.
    3: Mépris affiché des règles morales et des convenances.
    4: Attitude froide et provocante de celui qui ramène tout à l'intérêt et ne s'en cache pas.
    5: Mépris avoué des valeurs. Le « scepticisme » doute qu'on puisse atteindre le vrai ; lui nie qu'on agisse jamais pour le bien, et s'en accommode.
    6: En science politique, conviction désabusée que les dirigeants ne servent que leurs intérêts et que les principes sont de pure façade.
    7: Ascèse provocatrice chez les Grecs, il est devenu immoralité lucide ; Peter Sloterdijk décrit sa forme moderne comme une fausse conscience éclairée, qui sait et continue pourtant.
  childExample: Avec cynisme, le voleur déclare que ses victimes n'avaient qu'à mieux fermer leur porte.
  example: Il avoua avec cynisme que ses promesses ne servaient qu'à se faire élire.
  otherSenses:
    - { minLevel: 5, text: "Philosophie grecque qui prônait une vie conforme à la nature, libérée des conventions." }
  plainEtymology: Vient du nom d'une école de philosophes grecs que l'on surnommait « les chiens ».
  etymology: Par le bas latin, du grec κυνισμός, « philosophie cynique », de κύων, « chien ».
  etymons: [{ dictId: greek, headword: κυνισμός, meaning: philosophie cynique }, { dictId: greek, headword: κύων, meaning: chien }]
  synonyms: [impudence, immoralité]
  family: [cynique, cyniquement]
- headword: déambuler
  partOfSpeech: verb
  minLevel: 4
  emoji: 🚶
  levels:
    1: Marcher tranquillement dans les rues, sans aller à un endroit précis.
    2: Se promener lentement, au hasard.
    3: Aller et venir à pied, sans but déterminé.
    4: Marcher au gré de sa fantaisie, par loisir ou par désœuvrement.
    5: Marcher sans destination. Le verbe reste neutre, là où « flâner » dit le plaisir et « errer » l'égarement.
    6: En gériatrie, marcher de façon répétée et sans but apparent, comportement fréquent dans la maladie d'Alzheimer.
    7: Se promener. Rabelais prête ce latinisme à son écolier limousin pour en railler le pédantisme ; le verbe ne s'est vraiment répandu qu'au XIXe siècle.
  childExample: Nous aimons déambuler sans but entre les stands de la fête.
  example: Il passa la nuit à déambuler d'un pas lent dans les rues désertes.
  plainEtymology: Vient d'un verbe latin qui veut dire « se promener ».
  etymology: Du latin deambulare, « se promener », de ambulare, « marcher ».
  etymons: [{ dictId: latin, headword: deambulare, meaning: se promener }, { dictId: latin, headword: ambulare, meaning: marcher }]
  synonyms: [flâner, errer]
  family: [déambulation, déambulateur, ambulant]
- headword: débat
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Discussion où chacun donne son avis à son tour, par exemple en classe.
    2: Discussion entre des personnes qui défendent des avis différents.
    3: Échange organisé d'arguments opposés sur une question.
    4: Confrontation publique d'opinions, où l'on cherche à convaincre l'auditoire plus encore que l'adversaire.
    5: Examen contradictoire d'une question ; au figuré, conflit intérieur. Il suppose un désaccord, absent de la « conversation », et des règles, qu'ignore la « dispute ».
    6: En droit parlementaire, discussion réglée qui précède un vote ; en procédure, au pluriel, phase du procès où les parties sont entendues.
    7: Discussion contradictoire, dont le nom garde la trace des coups ; le Moyen Âge en fit un genre poétique opposant deux voix, tels le cœur et le corps chez Villon.
  childExample: La maîtresse organise un débat entre les élèves pour et contre les devoirs.
  example: Les deux candidats s'affronteront ce soir lors d'un débat télévisé.
  plainEtymology: Vient de « débattre », formé sur « battre », car on lutte avec des mots.
  etymology: Tiré de débattre, dérivé de battre, du latin battuere, « frapper ».
  etymons: [{ dictId: latin, headword: battuere, meaning: frapper }]
  synonyms: [discussion, controverse]
  family: [débattre, débatteur, battre]
- headword: débrouillard
  partOfSpeech: adjective
  register: familiar
  minLevel: 3
  forms: [débrouillarde]
  levels:
    1: Qui trouve tout seul des solutions, comme réparer son jouet avec une ficelle.
    2: Qui sait se sortir des difficultés sans aide.
    3: Qui se tire d'affaire avec habileté, grâce à son sens pratique.
    4: Prompt à tirer parti des moyens du bord, quitte à contourner un peu les règles.
    5: Habile à sortir d'embarras. L'esprit « ingénieux » brille dans l'invention ; le débrouillard, dans l'improvisation face aux nécessités du moment.
    6: En sociologie de l'économie informelle, se dit de celui qui compense le manque de ressources par l'astuce, les relations et les petits métiers.
    7: Apte à se tirer d'affaire. Né au XIXe siècle de l'image des fils qu'on démêle, le mot nomme une intelligence pratique voisine de la mètis des Grecs.
  childExample: Très débrouillard, Sami a réparé seul son vélo avec un bout de ficelle.
  example: Sans argent ni contacts, il fallait être débrouillard pour trouver un toit en une journée.
  plainEtymology: Vient de « débrouiller », qui voulait d'abord dire « démêler ».
  etymology: Dérivé de débrouiller, « démêler », formé sur brouiller, avec le suffixe -ard.
  synonyms: [dégourdi, astucieux, malin]
  family: [débrouiller, débrouillardise, brouiller]
