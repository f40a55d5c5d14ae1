- headword: abdiquer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Pour un roi, rendre sa couronne et dire qu'il arrête de régner.
    2: Décider de ne plus être roi, reine ou empereur.
    3: Renoncer officiellement au pouvoir souverain.
    4: Quitter le trône par un acte solennel, de son plein gré ou sous la pression des événements.
    5: Se démettre de la couronne et, au figuré, de toute responsabilité. Le souverain accomplit lui-même l'acte, ce qui le distingue d'un monarque déposé.
    6: En droit constitutionnel, mettre fin à son règne par une déclaration qui ouvre la succession ; au Royaume-Uni, il fallut une loi pour donner effet à celle d'Édouard VIII.
    7: Renoncer à la souveraineté. Le verbe latin disait le reniement d'un fils comme l'abandon d'une magistrature ; les juristes d'Ancien Régime refusaient cette faculté au roi, la couronne étant indisponible.
  childExample: Trop vieux pour régner, le roi va abdiquer et laisser le trône à sa fille.
  example: Vaincu à Waterloo, Napoléon dut abdiquer une seconde fois.
  otherSenses:
    - { minLevel: 4, text: "Renoncer à agir, s'avouer vaincu devant une difficulté." }
  plainEtymology: Vient d'un mot latin qui veut dire « renoncer ».
  etymology: Du latin abdicare, « renier, se démettre », formé sur dicare, « proclamer ».
  etymons: [{ dictId: latin, headword: abdicare, meaning: renoncer }]
  synonyms: [renoncer, démissionner]
  family: [abdication, abdicataire]
- headword: abhorrer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Détester une chose si fort qu'on recule rien qu'en la voyant.
    2: Détester de toutes ses forces.
    3: Avoir quelqu'un ou quelque chose en horreur.
    4: Éprouver une haine mêlée de dégoût, souvent pour ce que l'on condamne moralement.
    5: Haïr jusqu'à la répulsion. Plus fort que « détester », le verbe suggère un recul, quand « exécrer » garde quelque chose de la malédiction.
    6: Tenir pour odieux au plus haut degré. La langue tragique en fait le contraire exact d'« adorer », avec lequel il rime aux formes du présent.
    7: Avoir en horreur. L'emprunt savant a supplanté l'ancien « avorrir » et conserve une image physique, celle du poil qui se hérisse devant ce dont on s'écarte.
  childExample: À force d'être mouillé, le chat a fini par abhorrer l'heure du bain.
  example: Dix ans de cachot lui avaient appris à chérir la liberté et à abhorrer la tyrannie.
  plainEtymology: Vient d'un mot latin qui veut dire « reculer d'horreur ».
  etymology: Du latin abhorrere, « s'écarter avec horreur », de horrere, « se hérisser ».
  etymons: [{ dictId: latin, headword: abhorrere, meaning: s'écarter avec horreur }, { dictId: latin, headword: horrere, meaning: se hérisser }]
  synonyms: [exécrer, abominer, haïr]
  childSynonyms: [détester]
  family: [horreur, horrible, horrifier]
- headword: abîme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🕳️
  levels:
    1: Trou si profond qu'on n'en voit pas le fond.
    2: Creux immense et très profond, dans la terre ou sous la mer.
    3: Gouffre dont la profondeur paraît impossible à mesurer.
    4: Profondeur insondable qui donne le vertige et évoque une chute sans retour.
    5: Gouffre sans fond ; au figuré, ruine totale ou écart infranchissable. Le « précipice » se définit par sa paroi, l'abîme par sa profondeur.
    6: Cavité vertigineuse, notamment puits naturel des pays calcaires. En héraldique, centre de l'écu, d'où la « mise en abyme », image d'une œuvre dans elle-même.
    7: Profondeur sans fond, d'abord celle des eaux primordiales de la Genèse et de l'enfer. Pascal en fait une figure de la condition humaine, suspendue entre l'infini et le néant.
  childExample: Le caillou tombe dans un abîme si profond qu'on ne l'entend pas toucher le fond.
  example: Suspendu à sa corde, l'alpiniste évitait de regarder l'abîme ouvert sous ses pieds.
  otherSenses:
    - { minLevel: 4, text: "Différence immense entre deux personnes ou deux idées." }
    - { minLevel: 4, text: "Situation désespérée, ruine." }
  plainEtymology: Vient d'un mot grec qui veut dire « sans fond ».
  etymology: D'une forme altérée du latin chrétien abyssus, emprunté au grec ἄβυσσος, « sans fond ».
  etymons: [{ dictId: latin, headword: abyssus, meaning: gouffre }, { dictId: greek, headword: ἄβυσσος, meaning: sans fond }]
  synonyms: [gouffre, précipice]
  family: [abîmer, abysse, abyssal]
- headword: abject
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Si méchant que cela dégoûte, comme faire mal exprès à un petit animal.
    2: Qui est très mal et mérite le mépris.
    3: Qui inspire le dégoût par sa bassesse morale.
    4: Qui atteint le dernier degré de l'indignité ; le mot exprime une condamnation sans appel.
    5: Moralement répugnant. « Odieux » appelle la haine et « vil » le mépris ; l'adjectif y ajoute un haut-le-cœur presque physique.
    6: Qui soulève la répulsion. Dans la théorie de Julia Kristeva, se dit de ce que le sujet doit expulser pour maintenir ses propres limites, tel le déchet.
    7: Digne du plus grand mépris, littéralement « jeté au loin ». La langue classique l'appliquait aussi à une humble condition ; la bassesse sociale s'est effacée devant la bassesse morale.
  childExample: Abandonner son chien attaché à un arbre est un geste abject.
  example: Ce chantage abject, exercé sur une famille en deuil, a écœuré les jurés.
  plainEtymology: Vient d'un mot latin qui veut dire « jeté au loin ».
  etymology: Du latin abiectus, « bas, vil », participe de abicere, « rejeter ».
  etymons: [{ dictId: latin, headword: abiectus, meaning: vil }]
  synonyms: [ignoble, infâme, vil]
  childSynonyms: [honteux, dégoûtant]
  family: [abjection, abjectement]
  forms: [abjecte]
- headword: abjurer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Dire devant tout le monde qu'on abandonne sa religion.
    2: Déclarer en public qu'on renonce à ce que l'on croyait.
    3: Renoncer solennellement à une religion ou à une opinion.
    4: Désavouer sa foi par une déclaration officielle, souvent obtenue sous la menace.
    5: Rejeter sous serment une croyance professée. On peut « renier » en secret, tandis que ce verbe suppose des témoins et une formule.
    6: En droit canonique, rétracter formellement une hérésie devant l'autorité ecclésiastique ; le Saint-Office y contraignit Galilée en 1633.
    7: Quitter une foi par serment. À Rome, c'était nier une dette en jurant ; devenu religieux, le verbe adopte le point de vue de l'Église qui accueille, l'autre parlant d'apostasie.
  childExample: Le prisonnier tient à sa religion et refuse de l'abjurer devant le roi.
  example: Henri IV dut abjurer le protestantisme pour se faire accepter de Paris.
  plainEtymology: Vient d'un mot latin qui veut dire « jurer que non ».
  etymology: Du latin abiurare, « nier par serment », de iurare, « jurer ».
  etymons: [{ dictId: latin, headword: abiurare, meaning: nier par serment }, { dictId: latin, headword: iurare, meaning: jurer }]
  synonyms: [renier, apostasier, désavouer]
  childSynonyms: [abandonner]
  family: [abjuration, jurer, parjure]
- headword: abnégation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on se prive pour les autres, comme veiller toute la nuit un malade sans se plaindre.
    2: Qualité de celui qui oublie ses propres envies pour aider les autres.
    3: Sacrifice volontaire de son intérêt au profit d'autrui ou d'une cause.
    4: Oubli de soi durable et discret, qui n'attend ni récompense ni reconnaissance.
    5: Renoncement à son propre avantage. Le « dévouement » se mesure à ce que l'on donne, l'abnégation à ce que l'on se refuse.
    6: En théologie spirituelle, dépouillement de la volonté propre, fondé sur le précepte évangélique de se renier soi-même et de porter sa croix.
    7: Sacrifice de soi, étymologiquement un non que l'on s'adresse. Cette vertu monastique s'est laïcisée en éthique du service, dont Vigny fait la grandeur du soldat.
  childExample: Avec abnégation, l'infirmière oublie sa faim et sa fatigue pour soigner les blessés.
  example: Renoncer à sa carrière pour élever ses frères exigeait une rare abnégation.
  plainEtymology: Vient d'un mot latin qui veut dire « refus ».
  etymology: Du latin abnegatio, « refus », formé sur negare, « dire non ».
  etymons: [{ dictId: latin, headword: abnegatio, meaning: refus }, { dictId: latin, headword: negare, meaning: nier }]
  synonyms: [dévouement, renoncement, sacrifice]
  family: [négation, nier]
- headword: abolir
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Décider qu'une règle n'existe plus, dans tout le pays.
    2: Supprimer pour de bon une loi ou une coutume.
    3: Mettre fin officiellement à une institution, à une peine ou à un usage.
    4: Faire disparaître par la loi une pratique ancienne, généralement tenue pour injuste.
    5: Supprimer radicalement une institution ; au figuré, effacer le temps ou la distance. On « abroge » un texte, mais on abolit la réalité qu'il organisait.
    6: Réduire à néant un état de droit ou une faculté. Le droit pénal distingue ainsi le trouble qui supprime le discernement de celui qui l'altère seulement.
    7: Faire cesser d'être. Lié depuis 1789 à la fin des privilèges, le verbe retrouve chez Mallarmé sa force latine d'anéantissement, à laquelle résiste le hasard.
  childExample: La France a décidé d'abolir l'esclavage pour que tous soient libres.
  example: En 1981, Robert Badinter demanda aux députés d'abolir la peine de mort.
  plainEtymology: Vient d'un mot latin qui veut dire « détruire ».
  etymology: Du latin abolere, « détruire, effacer ».
  etymons: [{ dictId: latin, headword: abolere, meaning: détruire }]
  synonyms: [supprimer, abroger, annuler]
  family: [abolition, abolitionniste, abolitionnisme]
- headword: abolition
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand un pays arrête une chose pour toujours, comme le jour où l'esclavage a été interdit.
    2: Le fait de supprimer une loi ou une coutume.
    3: Suppression officielle d'une institution, d'une peine ou d'un usage.
    4: Acte qui met légalement fin à une pratique, souvent au terme d'un long combat moral.
    5: Suppression d'une institution dans son principe même, à la différence du « moratoire », qui suspend, et de la « réforme », qui corrige.
    6: Extinction légale d'un régime ou d'une peine. Pour l'esclavage colonial français, les historiens en comptent deux, en 1794 et en 1848, séparées par le rétablissement de 1802.
    7: Mise à néant d'une institution. Dans l'ancien droit, le mot désignait aussi la grâce par laquelle le roi effaçait un crime ; les luttes antiesclavagistes en ont fait un mot d'ordre.
  childExample: Depuis l'abolition de l'esclavage, nul n'a le droit de vendre un être humain.
  example: La nuit du 4 août 1789 vit voter l'abolition des privilèges.
  plainEtymology: Vient d'un mot latin qui veut dire « suppression ».
  etymology: Du latin abolitio, « suppression », de abolere, « détruire ».
  etymons: [{ dictId: latin, headword: abolitio, meaning: suppression }]
  synonyms: [suppression, abrogation, annulation]
  family: [abolir, abolitionniste, abolitionnisme]
- headword: abondance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand il y a beaucoup d'une chose, comme des paniers qui débordent de fruits.
    2: Très grande quantité de quelque chose.
    3: Quantité largement supérieure aux besoins.
    4: Profusion de biens ou de ressources, d'ordinaire ressentie comme heureuse.
    5: Quantité plus que suffisante, d'où aisance matérielle. Elle comble sans le blâme attaché à l'« excès » ni l'encombrement que suggère la « pléthore ».
    6: En économie, état où les ressources dépassent les besoins, contraire de la rareté ; Marshall Sahlins l'a paradoxalement attribué aux chasseurs-cueilleurs, qui désirent peu.
    7: Profusion, pensée en latin comme le débordement d'une eau. L'iconographie lui donne pour attribut une corne inépuisable, que le mythe rattache à Amalthée, nourrice de Zeus.
  childExample: Cet été, il y a des cerises en abondance, tous les paniers débordent.
  example: Après des années de pénurie, l'abondance des récoltes fit chuter le prix du blé.
  otherSenses:
    - { minLevel: 4, text: "Richesse qui permet de vivre sans manquer de rien." }
  plainEtymology: Vient d'un mot latin qui fait penser à de l'eau qui déborde.
  etymology: Du latin abundantia, de abundare, « déborder », formé sur unda, « flot ».
  etymons: [{ dictId: latin, headword: abundantia, meaning: profusion }, { dictId: latin, headword: unda, meaning: flot }]
  synonyms: [profusion, foisonnement, multitude]
  family: [abondant, abonder, abondamment, surabondance]
- headword: abondant
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Dont il y a beaucoup, comme un goûter qui couvre toute la table.
    2: Qui est en grande quantité.
    3: Qui existe ou qui est fourni en quantité plus que suffisante.
    4: Qui se présente à profusion, sans que cela préjuge de sa qualité.
    5: Présent en grande quantité, qu'il s'agisse de pluie, de cheveux ou de courrier. « Copieux » se dit surtout de ce qui est servi, « foisonnant » de ce qui pullule.
    6: Largement représenté dans un milieu. L'écologie le dit d'une espèce aux effectifs élevés, qui n'est pas pour autant répandue sur un vaste territoire.
    7: Qui afflue en quantité, selon l'image latine du cours d'eau en crue ; la rhétorique en a tiré l'éloge d'un style riche, opposé au style sec.
  childExample: Le repas était si abondant qu'il en reste pour trois jours.
  example: Rare en plaine, le gibier reste abondant dans ces forêts.
  plainEtymology: Vient d'un mot latin qui veut dire « qui déborde ».
  etymology: Du latin abundans, participe de abundare, « déborder ».
  etymons: [{ dictId: latin, headword: abundans, meaning: qui déborde }]
  synonyms: [copieux, foisonnant, profus]
  childSynonyms: [copieux]
  family: [abondance, abonder, abondamment]
  forms: [abondante]
- headword: aboulie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand une personne malade n'arrive plus à se décider, même pour se lever.
    2: Trouble qui empêche de prendre une décision et d'agir.
    3: Diminution ou perte maladive de la volonté.
    4: Impuissance à passer à l'acte chez quelqu'un qui sait pourtant ce qu'il devrait faire.
    5: Défaillance pathologique du vouloir. L'« apathie » émousse les émotions et la « paresse » fuit l'effort ; ici, le projet subsiste sans pouvoir s'exécuter.
    6: En psychiatrie et en neurologie, réduction de la capacité à engager des actions dirigées vers un but, observée dans la dépression, la schizophrénie et certaines lésions frontales.
    7: Incapacité de vouloir. Le mot grec signifiait l'irréflexion ; la médecine du XIXe siècle l'a réinterprété, et Ribot l'étudie dans Les Maladies de la volonté.
  childExample: À cause de son aboulie, ce malade n'arrive même plus à choisir ses habits.
  example: Le psychiatre parla d'aboulie devant ce patient lucide, mais privé de toute volonté.
  plainEtymology: Vient de mots grecs qui veulent dire « sans volonté ».
  etymology: Du grec ἀβουλία, « irréflexion », formé avec le préfixe privatif sur βουλή, « volonté, décision ».
  etymons: [{ dictId: greek, headword: ἀβουλία, meaning: irréflexion }, { dictId: greek, headword: βουλή, meaning: volonté }]
  family: [aboulique]
- headword: abri
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🛖
  levels:
    1: Endroit où l'on est protégé, comme une cabane quand il pleut.
    2: Lieu qui protège du mauvais temps ou d'un danger.
    3: Lieu naturel ou aménagé où l'on se met à couvert.
    4: Protection souvent sommaire et provisoire contre les intempéries ou une menace.
    5: Lieu couvert ou protégé ; au figuré, ce qui préserve du besoin ou du soupçon. Le « refuge » suppose en plus que l'on a fui.
    6: Emplacement soustrait aux intempéries. En préhistoire, l'abri sous roche est un habitat ménagé sous un surplomb et, contrairement à la grotte, ouvert au jour.
    7: Lieu où l'on est à couvert. Le sens s'est presque retourné, puisque le latin parlait de s'exposer au soleil ; l'idée d'un coin préservé du froid fait le lien.
  childExample: Il pleut, courons nous mettre à l'abri sous le préau !
  example: Surpris par la grêle, les randonneurs se firent un abri de fortune avec une bâche.
  plainEtymology: Vient d'un mot latin qui veut dire « se chauffer au soleil ».
  etymology: De l'ancien français abrier, « mettre à couvert », qui remonte au latin apricari, « se chauffer au soleil ».
  etymons: [{ dictId: latin, headword: apricari, meaning: se chauffer au soleil }]
  synonyms: [refuge, asile]
  family: [abriter, sans-abri]
- headword: abroger
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rayer une loi du grand livre des lois, pour qu'elle ne compte plus.
    2: Décider qu'une loi ne s'applique plus.
    3: Supprimer officiellement une loi ou un règlement.
    4: Retirer sa force obligatoire à un texte, par décision de l'autorité compétente.
    5: Mettre fin à la validité d'un texte juridique. Plus technique qu'« abolir », le verbe se distingue de « déroger », qui fait seulement exception.
    6: En droit public, faire cesser pour l'avenir les effets d'une norme, expressément ou tacitement, tandis que le retrait et l'annulation opèrent rétroactivement.
    7: Défaire une loi. Le terme garde la trace de la procédure romaine, où le magistrat interrogeait le peuple assemblé pour adopter un texte comme pour le supprimer.
  childExample: Cette vieille loi ne sert plus à rien, les députés vont l'abroger.
  example: Le ministre a promis d'abroger le décret, qui cessera de s'appliquer en janvier.
  plainEtymology: Vient d'un mot latin qui veut dire « supprimer une loi ».
  etymology: Du latin abrogare, « supprimer une loi », de rogare, « demander, proposer au vote ».
  etymons: [{ dictId: latin, headword: abrogare, meaning: supprimer une loi }, { dictId: latin, headword: rogare, meaning: demander }]
  synonyms: [abolir, révoquer, supprimer]
  childSynonyms: [supprimer]
  family: [abrogation, abrogatoire, déroger]
- headword: abrupt
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui monte ou descend presque tout droit, comme une falaise.
    2: Dont la pente est très raide.
    3: Se dit d'un relief dont la pente est proche de la verticale.
    4: Qui se dresse ou tombe à pic, au point de sembler inaccessible.
    5: Taillé à pic ; au figuré, sans transition ni ménagement. « Escarpé » évoque la peine de l'ascension, abrupt la soudaineté de la dénivellation.
    6: En géomorphologie, qualifie un versant à très forte déclivité ; substantivé, nomme la paroi elle-même, née d'une faille ou de l'érosion.
    7: Raide comme une cassure, conformément à l'étymon. Le latin l'appliquait déjà au rocher et au style heurté, deux façons de rompre une continuité.
  childExample: Le sentier est si abrupt qu'il faut grimper avec les mains.
  example: En pente douce au sud, le massif présente au nord un versant abrupt.
  otherSenses:
    - { minLevel: 4, text: "Brusque et trop direct, en parlant d'un ton ou d'une personne." }
  plainEtymology: Vient d'un mot latin qui veut dire « cassé net ».
  etymology: Du latin abruptus, « à pic », participe de abrumpere, « détacher en brisant ».
  etymons: [{ dictId: latin, headword: abruptus, meaning: escarpé }]
  synonyms: [escarpé, raide]
  family: [abruptement, rupture]
  forms: [abrupte]
- headword: abscons
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Si compliqué qu'on n'y comprend rien, comme un message codé.
    2: Très difficile à comprendre.
    3: Se dit d'un texte ou d'un langage dont le sens reste caché.
    4: Obscur au point de décourager, souvent par une complication jugée inutile.
    5: Dont le sens se dérobe. Le reproche vise plutôt l'expression, alors qu'« ardu » reconnaît une difficulté légitime et qu'« ésotérique » suppose des initiés.
    6: Dans la critique littéraire, qualifie péjorativement une écriture impénétrable, dont l'obscurité passe pour un défaut plutôt que pour un hermétisme concerté.
    7: Inintelligible, proprement « caché ». Survivant de l'ancien verbe « abscondre », le mot partage sa racine avec le Deus absconditus, ce Dieu caché que médite Pascal.
  childExample: Ce mode d'emploi est si abscons que même papa n'y comprend rien.
  example: Rédigé dans un jargon abscons, le contrat décourage toute lecture.
  plainEtymology: Vient d'un mot latin qui veut dire « caché ».
  etymology: Du latin absconsus, participe de abscondere, « cacher ».
  etymons: [{ dictId: latin, headword: absconsus, meaning: caché }, { dictId: latin, headword: abscondere, meaning: cacher }]
  synonyms: [obscur, abstrus, hermétique]
  childSynonyms: [incompréhensible]
  forms: [absconse]
- headword: absolutisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 👑
  levels:
    1: Quand un roi décide de tout, tout seul, dans son pays.
    2: Façon de gouverner où le roi a tous les pouvoirs.
    3: Régime dans lequel le souverain exerce le pouvoir sans partage ni contrôle.
    4: Système où le monarque, qui dit tenir son autorité de Dieu, ne rend de comptes à personne.
    5: Concentration de la souveraineté dans un monarque. Il se distingue en principe du « despotisme » par le respect des lois divines et des lois fondamentales du royaume.
    6: En histoire politique, doctrine d'une souveraineté royale indivisible, nourrie par Bodin et Bossuet ; dans la pratique, le pouvoir négociait sans cesse avec corps et provinces.
    7: Régime du prince « délié des lois », selon la formule du droit romain. Le nom est rétrospectif et polémique, puisqu'il ne se répand qu'après la Révolution.
  childExample: Au temps de l'absolutisme, le roi faisait seul les lois.
  example: Versailles met en scène l'absolutisme de Louis XIV, qui gouverne sans partage.
  plainEtymology: Vient de « absolu », d'un mot latin qui veut dire « libre de tout lien ».
  etymology: Dérivé de absolu, du latin absolutus, « délié, achevé ».
  etymons: [{ dictId: latin, headword: absolutus, meaning: délié }]
  synonyms: [autocratie, despotisme]
  family: [absolu, absolutiste, absolument]
- headword: abstraction
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand on regarde trois pommes et qu'on pense seulement au nombre trois.
    2: Travail de l'esprit qui tire une idée générale de choses réelles.
    3: Opération qui isole par la pensée une qualité d'un objet ; idée ainsi obtenue.
    4: Démarche qui néglige les cas particuliers pour dégager une notion, au risque de s'éloigner du réel.
    5: Séparation mentale de ce qui n'existe pas séparément, telle la couleur sans la surface. Elle isole un trait, que la « généralisation » étend ensuite à une classe.
    6: Fait de ne retenir que les propriétés pertinentes d'un objet. En informatique, elle masque le détail d'une réalisation derrière une interface.
    7: Acte par lequel l'intellect détache une forme de la matière sensible. Héritée d'Aristote, la notion commande la querelle des universaux, avant que Berkeley ne conteste les idées générales abstraites.
  childExample: Compter dans sa tête, sans voir les objets, demande un effort d'abstraction.
  example: L'algèbre, qui remplace les nombres par des lettres, exige une grande capacité d'abstraction.
  otherSenses:
    - { minLevel: 4, text: "« Faire abstraction de », ne pas tenir compte de." }
    - { minLevel: 5, text: "Art qui ne représente pas la réalité visible." }
  plainEtymology: Vient d'un mot latin qui veut dire « retirer ».
  etymology: Du bas latin abstractio, de abstrahere, « tirer hors de, séparer ».
  etymons: [{ dictId: latin, headword: abstractio, meaning: séparation }, { dictId: latin, headword: abstrahere, meaning: séparer }]
  synonyms: [conceptualisation, concept]
  childSynonyms: [idée]
  family: [abstrait, abstraire, abstraitement]
- headword: abstrait
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qu'on ne peut ni voir ni toucher, comme la liberté.
    2: Qui est une idée, et non une chose que l'on perçoit.
    3: Qui désigne une qualité ou une relation considérée en dehors des objets réels.
    4: Qui procède par notions générales et peut sembler coupé de l'expérience.
    5: Isolé du réel par la pensée, à l'inverse du concret ; par extension, difficile faute d'exemples. « Théorique » s'oppose plutôt à la pratique.
    6: Sans réalité sensible. En métaphysique analytique, se dit d'un objet situé hors de l'espace et du temps et privé de pouvoir causal, tel un nombre.
    7: Séparé par l'esprit du tout auquel il appartient. Hegel retourne l'usage courant en nommant ainsi la pensée ordinaire, qui réduit un être à un seul de ses traits.
  childExample: Le mot « bonheur » est abstrait, car on ne peut pas toucher le bonheur.
  example: Faute d'exemples concrets, son exposé est resté trop abstrait.
  otherSenses:
    - { minLevel: 3, text: "Se dit d'un art qui assemble formes et couleurs sans représenter d'objets reconnaissables." }
  plainEtymology: Vient d'un mot latin qui veut dire « mis à part ».
  etymology: Du latin abstractus, participe de abstrahere, « tirer hors de, séparer ».
  etymons: [{ dictId: latin, headword: abstractus, meaning: séparé }, { dictId: latin, headword: abstrahere, meaning: séparer }]
  synonyms: [conceptuel, théorique, immatériel]
  family: [abstraction, abstraire, abstraitement]
  forms: [abstraite]
- headword: abstrus
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Très dur à comprendre, comme un tableau couvert de calculs de savant.
    2: Si difficile que l'esprit s'y perd.
    3: Se dit d'un raisonnement ou d'un savoir qu'on ne saisit qu'à grand-peine.
    4: Dont la difficulté rebute et réclame une attention extrême.
    5: Difficile à pénétrer, surtout par la complexité du fond, là où son paronyme « abscons » incrimine plus volontiers la forme.
    6: Inaccessible sans longue étude. Hume qualifie ainsi la philosophie profonde et exacte, qu'il oppose à la philosophie facile des moralistes.
    7: Rebelle à l'intelligence, proprement « enfoncé loin des regards ». Dit des sciences et des secrets de la nature, l'adjectif est devenu un reproche en s'appliquant aux auteurs.
  childExample: Ce calcul est si abstrus que seuls trois savants le comprennent.
  example: Même les spécialistes peinent sur ce traité abstrus de logique médiévale.
  plainEtymology: Vient d'un mot latin qui veut dire « caché tout au fond ».
  etymology: Du latin abstrusus, participe de abstrudere, « pousser à l'écart, cacher ».
  etymons: [{ dictId: latin, headword: abstrusus, meaning: caché }]
  synonyms: [abscons, obscur, impénétrable]
  childSynonyms: [compliqué]
  family: [intrus, intrusion]
  forms: [abstruse]
- headword: absurde
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui n'a pas de sens, comme donner un parapluie à un poisson.
    2: Qui va contre le bon sens.
    3: Contraire à la raison ou à la logique.
    4: Qui heurte la raison au point de provoquer le rire ou le désarroi.
    5: Qui viole la logique ou ne répond à aucune fin. Un énoncé « faux » aurait pu être vrai ; celui-ci ne tient pas même debout.
    6: En logique, qui implique contradiction. Raisonner par l'absurde, c'est établir une proposition en montrant que sa négation mène à l'impossible.
    7: Dénué de sens, d'abord « discordant » en latin. Camus en fait un nom pour le divorce entre l'exigence humaine de clarté et un monde qui ne répond pas.
  childExample: Arroser le jardin pendant qu'il pleut, c'est absurde !
  example: Il est absurde d'exiger une pièce d'identité pour en déclarer la perte.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Absence de sens de l'existence, thème d'un courant littéraire du XXe siècle." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui sonne faux ».
  etymology: Du latin absurdus, « discordant », que l'on rapproche de surdus, « sourd ».
  etymons: [{ dictId: latin, headword: absurdus, meaning: discordant }]
  synonyms: [insensé, illogique, aberrant]
  childSynonyms: [fou, idiot]
  family: [absurdité, absurdement]
- headword: acariâtre
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui grogne et gronde tout le monde du matin au soir.
    2: Qui a toujours mauvais caractère.
    3: D'une humeur aigre et querelleuse, difficile à supporter.
    4: Dont l'aigreur permanente se répand en reproches sur l'entourage.
    5: D'un naturel hargneux. Le « bourru » peut cacher un bon cœur et l'« irascible » s'emporte par accès ; ici, la mauvaise humeur est continue.
    6: Aigre et criard. Dans la comédie, le trait définit un type, celui de l'épouse querelleuse, dont la tradition a trouvé le modèle en Xanthippe, femme de Socrate.
    7: D'humeur insupportable. L'adjectif a d'abord dit la folie, puis l'entêtement ; l'attraction du latin acer, « aigre », explique sans doute son sens moderne.
  childExample: Notre voisin acariâtre crie dès qu'un enfant rit dans la cour.
  example: Devenu acariâtre avec l'âge, il cherchait querelle à tous ses visiteurs.
  plainEtymology: Vient sans doute du nom de saint Acaire, qui passait pour guérir la folie.
  etymology: Probablement du nom de saint Acaire, évêque de Noyon, que l'on invoquait contre la folie.
  synonyms: [hargneux, revêche, grincheux]
  childSynonyms: [grognon, grincheux]
- headword: accabler
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Enlever toutes ses forces à quelqu'un, comme un sac bien trop lourd.
    2: Faire supporter à quelqu'un une chose trop pénible pour lui.
    3: Écraser sous le poids de la fatigue, du chagrin ou des reproches.
    4: Charger une personne au-delà de ses forces, jusqu'à lui ôter toute réaction.
    5: Faire plier sous un fardeau, surtout moral. « Abattre » suppose un coup, ce verbe une accumulation, fût-ce de bienfaits ou de compliments.
    6: Écraser sans laisser de défense. Dans la langue judiciaire, se dit des témoignages et des indices dont la convergence rend la culpabilité presque certaine.
    7: Faire succomber sous une charge. Le sens physique de « jeter à terre », lié au nom d'une machine à lancer des pierres, a cédé la place au sens moral.
  childExample: Il pleure déjà, inutile de l'accabler de reproches.
  example: Pour financer la guerre, le roi ne cessait d'accabler d'impôts les paysans.
  otherSenses:
    - { minLevel: 4, text: "Démontrer de façon écrasante la culpabilité de quelqu'un." }
  plainEtymology: Vient de l'ancien nom d'une machine de guerre qui lançait des pierres.
  etymology: Forme normande de l'ancien français achabler, « abattre », de chaable, « catapulte », qui remonte au grec καταβολή, « action de jeter à bas ».
  etymons: [{ dictId: greek, headword: καταβολή, meaning: action de jeter }]
  synonyms: [écraser, surcharger, abattre]
  family: [accablant, accablement]
- headword: acception
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Un des sens d'un mot, comme « glace » pour le dessert ou pour le miroir.
    2: Chacun des sens que peut prendre un mot.
    3: Sens particulier dans lequel un mot est employé.
    4: Signification d'un terme reconnue par l'usage, qu'elle soit propre ou figurée, large ou étroite.
    5: Valeur qu'un mot reçoit dans un emploi donné. Plus précis que « sens », le terme ne doit pas être confondu avec « acceptation », le fait de consentir.
    6: En lexicographie, chacun des sens stabilisés d'une unité polysémique, auquel correspond une subdivision de l'article, par opposition au simple effet de contexte.
    7: Manière dont un mot est reçu, donc compris. L'ancien sens d'accueil favorable survit dans « sans acception de personne », tour biblique qui exprime l'impartialité.
  childExample: Dans sa première acception, le mot « souris » désigne un petit animal.
  example: J'emploie ici le terme « culture » dans son acception la plus large.
  plainEtymology: Vient d'un mot latin qui veut dire « recevoir ».
  etymology: Du latin acceptio, « action de recevoir », de accipere, « recevoir, comprendre ».
  etymons: [{ dictId: latin, headword: acceptio, meaning: action de recevoir }, { dictId: latin, headword: accipere, meaning: recevoir }]
  synonyms: [sens, signification]
  family: [accepter, acceptation]
- headword: accomplir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Faire une chose jusqu'au bout, comme un héros qui réussit sa mission.
    2: Faire entièrement ce que l'on devait faire.
    3: Mener à son terme une tâche, un devoir ou un projet.
    4: Réaliser pleinement une action, souvent importante ou méritoire.
    5: Rendre effectif ce qui était prescrit, promis ou souhaité. « Terminer » marque seulement l'arrêt ; ce verbe dit la plénitude du résultat.
    6: Exécuter complètement. Dans l'exégèse chrétienne, se dit de l'événement qui réalise une prophétie et donne à l'Écriture son sens entier.
    7: Mener à sa complétude, selon l'image latine du vase rempli. Le participe en a tiré l'idée de perfection et, en grammaire, le nom de l'aspect d'un procès achevé.
  childExample: Le chevalier doit accomplir trois exploits pour délivrer le royaume.
  example: Le sauveteur assure qu'il n'a fait qu'accomplir son devoir.
  otherSenses:
    - { minLevel: 4, text: "« S'accomplir », se réaliser ou, pour une personne, s'épanouir." }
  plainEtymology: Vient d'un mot latin qui veut dire « remplir ».
  etymology: De l'ancien français complir, issu du latin complere, « remplir ».
  etymons: [{ dictId: latin, headword: complere, meaning: remplir }]
  synonyms: [réaliser, exécuter, effectuer]
  childSynonyms: [faire]
  family: [accomplissement, accompli, inaccompli]
- headword: accréditer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Aider à faire croire une histoire, en montrant une photo par exemple.
    2: Rendre une idée plus facile à croire.
    3: Rendre vraisemblable une nouvelle, une rumeur ou une thèse.
    4: Donner du poids à une opinion et la faire admettre, qu'elle soit fondée ou non.
    5: Conférer du crédit à une version des faits. « Confirmer » porte sur la vérité d'un récit, ce verbe sur la confiance qu'il obtient.
    6: Rendre digne de foi une parole ou celui qui la porte ; en droit diplomatique, habiliter un ambassadeur auprès d'un État par des lettres de créance.
    7: Mettre en crédit. Les emplois intellectuel, diplomatique et bancaire reposent sur un même transfert, par lequel un garant prête à autrui la confiance dont il jouit.
  childExample: Pour accréditer son histoire de dragon, Léo a dessiné de fausses traces dans la boue.
  example: Le silence du ministre ne fait qu'accréditer la rumeur de sa démission.
  otherSenses:
    - { minLevel: 5, text: "Autoriser officiellement un diplomate ou un journaliste à exercer auprès d'une institution." }
  plainEtymology: Vient de « crédit », d'un mot latin qui veut dire « croire ».
  etymology: Dérivé de crédit, qui remonte au latin credere, « croire, confier ».
  etymons: [{ dictId: latin, headword: credere, meaning: croire }]
  synonyms: [crédibiliser, conforter, étayer]
  family: [accréditation, crédit, discréditer]
- headword: accroître
  partOfSpeech: verb
  minLevel: 4
  emoji: 📈
  levels:
    1: Rendre plus grand, comme un trésor auquel on ajoute des pièces.
    2: Rendre plus grand ou plus important.
    3: Augmenter la quantité, l'étendue ou l'intensité de quelque chose.
    4: Faire grandir, en général peu à peu, une richesse, un pouvoir ou un sentiment.
    5: Augmenter par apports successifs. Le verbe préfère les grandeurs abstraites, quand « agrandir » concerne l'espace ; « croître » en est le pendant intransitif.
    6: Ajouter à une grandeur existante. En droit des successions, se dit de la part d'un renonçant qui vient grossir celle de ses cohéritiers.
    7: Rendre plus considérable. Intransitif en latin, où il signifiait grandir en s'ajoutant, le verbe est devenu causatif et a laissé sa valeur première à la forme pronominale.
  childExample: Le dragon vole encore de l'or pour accroître son trésor.
  example: L'usine embauche afin d'accroître sa production de vingt pour cent.
  plainEtymology: Vient d'un mot latin qui veut dire « grandir ».
  etymology: Du latin accrescere, « aller en augmentant », de crescere, « croître ».
  etymons: [{ dictId: latin, headword: accrescere, meaning: grandir }, { dictId: latin, headword: crescere, meaning: croître }]
  synonyms: [augmenter, développer, amplifier]
  family: [accroissement, croître, croissance, surcroît]
- headword: acculturation
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand un peuple se met à parler, manger et s'habiller comme un autre.
    2: Le fait de prendre peu à peu les habitudes d'un autre peuple.
    3: Adoption par un groupe de tout ou partie d'une culture étrangère.
    4: Transformation des manières de vivre au contact prolongé d'une autre société, souvent dominante.
    5: Changement culturel né d'un contact durable. À la différence de l'« assimilation », il n'implique pas la disparition de la culture d'origine.
    6: En anthropologie, ensemble des modifications que le contact direct et continu produit dans les modèles culturels de deux groupes ; Redfield, Linton et Herskovits en ont fixé l'étude en 1936.
    7: Remaniement d'une culture par une autre. Le préfixe marque le rapprochement, non la privation ; jugeant la notion trop unilatérale, Fernando Ortiz lui a préféré « transculturation ».
  childExample: Par acculturation, les Gaulois se sont mis à vivre comme les Romains.
  example: L'ethnologue étudie l'acculturation de ces villages, qui ont adopté la langue et les rites de leurs voisins.
  plainEtymology: Vient d'un mot anglais fabriqué avec le mot « culture ».
  etymology: Emprunté à l'anglais acculturation, formé sur le latin ad, « vers », et cultura, « culture ».
  etymons: [{ dictId: latin, headword: cultura, meaning: culture }]
  family: [acculturer, culture, culturel]
- headword: acédie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Grand ennui triste d'un moine qui n'a plus envie de prier.
    2: Découragement profond qui ôte le goût de ce qui comptait le plus.
    3: Dégoût de la prière et de la vie spirituelle.
    4: Torpeur de l'âme, faite d'ennui et de tristesse, qui détourne de sa vocation.
    5: Lassitude à l'égard des biens spirituels. Contrairement à la simple « paresse », elle peut prendre la forme de l'agitation et du désir d'être ailleurs.
    6: En théologie morale, tristesse éprouvée devant le bien divin ; Thomas d'Aquin y voit un vice opposé à la joie de la charité.
    7: Dégoût spirituel, d'un mot grec disant l'absence de soin. Évagre le Pontique l'identifie au démon de midi ; la paresse l'a ensuite remplacée parmi les péchés capitaux.
  childExample: Pris d'acédie, le moine bâille et n'a plus le cœur à prier.
  example: Les Pères du désert redoutaient l'acédie, qui rend au solitaire sa cellule odieuse.
  plainEtymology: Vient d'un mot grec qui veut dire « ne plus se soucier de rien ».
  etymology: Du latin chrétien acedia, emprunté au grec ἀκηδία, « négligence, indifférence ».
  etymons: [{ dictId: latin, headword: acedia, meaning: dégoût }, { dictId: greek, headword: ἀκηδία, meaning: indifférence }]
- headword: acerbe
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Se dit de mots méchants, qui piquent comme des épines.
    2: Qui est dur et cherche à blesser par des paroles.
    3: Se dit d'un propos ou d'un ton agressif et blessant.
    4: Qui critique avec une dureté où perce l'amertume.
    5: Mordant et aigre dans l'expression. « Caustique » suppose de l'esprit et peut amuser ; un propos acerbe ne vise qu'à faire mal.
    6: En stylistique, caractérise le ton âpre du registre polémique, celui du pamphlet, où le blâme s'énonce sans atténuation ni enjouement.
    7: Blessant en paroles, après avoir qualifié la saveur du fruit vert. Comme « aigre » et « amer », il illustre le passage du lexique du goût à celui de l'humeur.
  childExample: Vexée, elle lance une remarque acerbe qui fait pleurer son frère.
  example: Le cinéaste n'a jamais pardonné cette critique acerbe de son premier film.
  plainEtymology: Vient d'un mot latin qui décrivait le goût d'un fruit pas mûr.
  etymology: Du latin acerbus, « âpre, pas mûr », puis « dur, pénible ».
  etymons: [{ dictId: latin, headword: acerbus, meaning: âpre }]
  synonyms: [mordant, cinglant, acrimonieux]
  childSynonyms: [blessant, méchant]
  family: [acerbité, exacerber]
- headword: achever
  partOfSpeech: verb
  minLevel: 3
  emoji: 🏁
  levels:
    1: Finir ce qu'on a commencé, comme poser la dernière pièce d'un puzzle.
    2: Terminer complètement un travail.
    3: Mener à sa fin ce qui était commencé.
    4: Mettre la dernière main à un ouvrage, de sorte que rien n'y manque.
    5: Conduire à son terme naturel. On peut « cesser » à tout moment ; on n'achève que ce qui forme un tout, d'où l'idée de perfection du participe.
    6: Porter à son point final. En linguistique, suivi de « de » et d'un infinitif, il sert de semi-auxiliaire d'aspect et isole la dernière phase d'un procès.
    7: Finir, c'est-à-dire venir « à chef », au bout. Le verbe réunit les deux valeurs de la fin, puisqu'il signifie aussi bien parfaire une œuvre que donner le coup de grâce.
  childExample: Il ne manque qu'une tour pour achever notre château de sable.
  example: Mozart mourut avant d'avoir pu achever son Requiem.
  otherSenses:
    - { minLevel: 3, text: "Donner le dernier coup, mortel, à un être déjà blessé." }
    - { minLevel: 4, text: "Ôter à quelqu'un ses dernières forces ou son dernier espoir." }
  plainEtymology: Vient de « chef », qui voulait dire autrefois « tête » et « bout ».
  etymology: De l'ancien français a chief, « à bout », du latin caput, « tête, extrémité ».
  etymons: [{ dictId: latin, headword: caput, meaning: tête }]
  synonyms: [finir, terminer]
  family: [achèvement, inachevé, parachever]
- headword: acquérir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Obtenir une chose qui devient à nous, comme un vélo qu'on achète.
    2: Devenir propriétaire de quelque chose.
    3: Entrer en possession d'un bien par achat, échange ou héritage.
    4: Faire sien, de façon durable, un bien de quelque valeur ou un avantage.
    5: Obtenir la propriété d'un bien ; au figuré, gagner un savoir ou une réputation. Plus large qu'« acheter », il n'implique pas de paiement.
    6: En droit civil, devenir titulaire d'un droit, à titre onéreux ou gratuit, notamment par contrat, succession, accession ou prescription.
    7: Ajouter à son avoir ce que l'on a cherché, comme le rappelle « quérir ». Son participe fournit à la philosophie le contraire de l'inné.
  childExample: Mes parents économisent pour acquérir une maison bien à eux.
  example: Le musée vient d'acquérir aux enchères un dessin de Delacroix.
  otherSenses:
    - { minLevel: 3, text: "Gagner une connaissance ou une qualité par l'effort ou l'expérience." }
  plainEtymology: Vient d'un mot latin formé sur le verbe « chercher ».
  etymology: D'une forme populaire du latin acquirere, « se procurer », de quaerere, « chercher ».
  etymons: [{ dictId: latin, headword: acquirere, meaning: se procurer }, { dictId: latin, headword: quaerere, meaning: chercher }]
  synonyms: [obtenir, acheter, gagner]
  family: [acquisition, acquéreur, acquis]
- headword: acquiescer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire oui, souvent en bougeant la tête de haut en bas.
    2: Montrer que l'on est d'accord.
    3: Manifester son accord par un mot ou par un geste.
    4: Se ranger sans discuter à un avis ou à une demande, parfois en silence.
    5: Donner son assentiment. « Approuver » exprime un jugement favorable ; ce verbe peut n'indiquer que l'absence de résistance.
    6: En procédure civile, accepter la demande de l'adversaire ou se soumettre à un jugement, ce qui emporte renonciation à l'action ou aux voies de recours.
    7: Consentir, étymologiquement « trouver le repos ». L'accord y est conçu comme un apaisement, valeur encore sensible dans l'acquiescentia de Spinoza, le contentement de l'âme.
  childExample: La bouche pleine, Tom ne peut qu'acquiescer d'un signe de tête.
  example: Trop intimidé pour objecter, il se contenta d'acquiescer à tout.
  plainEtymology: Vient d'un mot latin qui veut dire « se reposer ».
  etymology: Du latin acquiescere, « se reposer », puis « consentir », de la famille de quies, « repos ».
  etymons: [{ dictId: latin, headword: acquiescere, meaning: se reposer }, { dictId: latin, headword: quies, meaning: repos }]
  synonyms: [consentir, approuver, accepter]
  family: [acquiescement, quiétude]
- headword: acrimonie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Mauvaise humeur qui fait dire des mots méchants.
    2: Mécontentement qui s'exprime par des paroles blessantes.
    3: Aigreur qui se manifeste dans le ton et les propos.
    4: Hargne nourrie de griefs anciens, qui rend les reproches blessants.
    5: Humeur aigre et agressive. L'« amertume » peut rester muette et la « rancune » cachée ; l'acrimonie, elle, s'entend.
    6: Aigreur du discours. Dans l'analyse d'une controverse, le mot signale que le désaccord a glissé des thèses vers les personnes.
    7: Âcreté du caractère. L'ancienne médecine nommait ainsi la qualité corrosive du sang ou de la bile ; le sens moral a survécu à la théorie des humeurs.
  childExample: Jalouse, la sorcière parle de la fée avec acrimonie.
  example: Il évoque son licenciement sans acrimonie, comme s'il n'en voulait à personne.
  plainEtymology: Vient d'un mot latin qui veut dire « goût piquant ».
  etymology: Du latin acrimonia, « âcreté », de acer, « piquant ».
  etymons: [{ dictId: latin, headword: acrimonia, meaning: âcreté }, { dictId: latin, headword: acer, meaning: piquant }]
  synonyms: [aigreur, hargne, âpreté]
  family: [acrimonieux, âcre, âcreté]
- headword: adage
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Petite phrase très ancienne qui donne un conseil, comme « L'union fait la force ».
    2: Vieille formule que l'on répète parce qu'on la trouve sage.
    3: Maxime ancienne qui énonce une règle de conduite.
    4: Formule traditionnelle que l'on cite pour donner à un avis l'autorité de l'expérience.
    5: Sentence pratique consacrée par le temps. Anonyme comme le « proverbe », il est souvent d'origine plus savante, tandis que l'« aphorisme » a un auteur.
    6: En droit, formule concise, fréquemment latine, qui condense un principe reçu, telle « Nul n'est censé ignorer la loi ».
    7: Maxime héritée de la tradition. Le mot s'impose à la Renaissance, au moment où Érasme réunit et commente sous ce titre des milliers de locutions antiques.
  childExample: Mamie répète ce vieil adage, « Mieux vaut prévenir que guérir ».
  example: Selon un vieil adage juridique, nul ne peut être juge et partie.
  otherSenses:
    - { minLevel: 6, text: "En danse classique, suite de mouvements exécutés sur un rythme lent." }
  plainEtymology: Vient d'un mot latin qui veut dire « proverbe ».
  etymology: Du latin adagium, « proverbe ». Le terme de danse vient de l'italien adagio.
  etymons: [{ dictId: latin, headword: adagium, meaning: proverbe }]
  synonyms: [maxime, proverbe, dicton]
- headword: admiration
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🤩
  levels:
    1: Ce qu'on ressent quand on fait « oh ! » devant un feu d'artifice ou un champion.
    2: Sentiment que l'on a devant ce qui est très beau ou très réussi.
    3: Sentiment de joie et de respect devant ce que l'on juge remarquable.
    4: Élan désintéressé vers une beauté ou un mérite reconnus comme supérieurs.
    5: Émerveillement devant l'excellence. Plus vive que l'« estime », elle se réjouit d'une supériorité dont l'« envie » s'afflige.
    6: Émotion suscitée par la grandeur. Corneille en fait, avec Nicomède, un ressort tragique à côté de la terreur et de la pitié.
    7: Ravissement devant le beau ou le grand, et d'abord simple étonnement. En ce sens ancien, Descartes la tient pour la première des passions, antérieure à tout jugement d'utilité.
  childExample: Les enfants sont en admiration devant l'acrobate.
  example: Son courage force l'admiration, même chez ses adversaires.
  plainEtymology: Vient d'un mot latin qui veut dire « étonnement ».
  etymology: Du latin admiratio, « étonnement, émerveillement ».
  etymons: [{ dictId: latin, headword: admiratio, meaning: étonnement }]
  synonyms: [émerveillement, ravissement]
  family: [admirer, admirable, admirateur, admiratif]
- headword: admirer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Regarder avec de grands yeux une chose qu'on trouve très belle.
    2: Trouver quelqu'un ou quelque chose très beau ou remarquable.
    3: Considérer avec plaisir et respect ce que l'on juge beau ou grand.
    4: Reconnaître avec enthousiasme une qualité supérieure, que l'on prend parfois pour modèle.
    5: S'émerveiller d'une beauté ou d'un mérite. « Contempler » dit la durée du regard, ce verbe le jugement qui l'accompagne ; l'ironie l'applique à l'aplomb d'autrui.
    6: Goûter l'excellence d'un être ou d'une œuvre. En philosophie morale, l'éthique des vertus y voit le moyen de repérer les conduites dignes d'imitation.
    7: Regarder comme une merveille. Jusqu'à l'âge classique, le verbe signifiait aussi s'étonner, fût-ce d'une sottise ; l'approbation a fini par absorber la surprise.
  childExample: Nous montons en haut de la tour pour admirer le paysage.
  example: On peut admirer le talent d'un écrivain sans partager ses idées.
  plainEtymology: Vient d'un mot latin qui veut dire « s'étonner ».
  etymology: Du latin admirari, de mirari, « s'étonner ».
  etymons: [{ dictId: latin, headword: admirari, meaning: s'émerveiller }]
  synonyms: [contempler, apprécier]
  family: [admiration, admirable, admirateur]
- headword: admonester
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Gronder quelqu'un d'une grosse voix en lui disant de ne pas recommencer.
    2: Faire de sévères reproches à quelqu'un.
    3: Réprimander sévèrement en mettant en garde.
    4: Adresser, du haut de son autorité, une remontrance qui vaut avertissement.
    5: Rappeler gravement à l'ordre sans punir. Le verbe vise la conduite à venir, alors que « blâmer » juge l'acte passé.
    6: Dans l'ancien droit, adresser à un coupable une remontrance judiciaire avec défense de récidiver ; la justice des mineurs a longtemps conservé une mesure semblable.
    7: Reprendre avec sévérité. Au Moyen Âge, c'était surtout exhorter ou conseiller ; l'avertissement s'est durci en reproche, et le d a été rétabli d'après le latin.
  childExample: Le directeur vient admonester les élèves qui ont cassé la vitre.
  example: Le juge se borna à admonester l'adolescent, sans prononcer de peine.
  plainEtymology: Vient d'un mot latin qui veut dire « avertir ».
  etymology: De l'ancien français amonester, issu d'un dérivé populaire du latin admonere, « avertir ».
  etymons: [{ dictId: latin, headword: admonere, meaning: avertir }]
  synonyms: [réprimander, sermonner, tancer]
  childSynonyms: [gronder]
  family: [admonestation, admonition]
- headword: adroit
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🤹
  levels:
    1: Qui sait bien se servir de ses mains, comme un jongleur.
    2: Qui fait des gestes précis et réussis.
    3: Qui montre de l'habileté dans ses mouvements.
    4: Dont le geste atteint son but avec aisance, sans effort apparent.
    5: Sûr dans l'exécution ; au figuré, fin manœuvrier. « Habile » suppose un savoir-faire, « agile » de la souplesse, adroit de la justesse.
    6: Précis dans ses gestes. Pour l'étude de la motricité, se dit du sujet qui coordonne finement l'œil et la main et dose exactement sa force.
    7: Habile, parce qu'il va droit au but. En ancien français, le mot louait aussi la belle tournure du corps, avant de se fixer sur l'efficacité du geste et de l'esprit.
  childExample: Ce jongleur est si adroit qu'il ne fait jamais tomber une balle.
  example: Très adroit de ses mains, il répare lui-même les montres anciennes.
  otherSenses:
    - { minLevel: 3, text: "Qui sait s'y prendre avec finesse pour arriver à ses fins." }
  plainEtymology: Vient du mot « droit », comme une flèche qui va droit au but.
  etymology: Formé de à et de droit, du latin directus, « en ligne droite ».
  etymons: [{ dictId: latin, headword: directus, meaning: droit }]
  synonyms: [habile, expert]
  family: [adroitement, maladroit, adresse]
  forms: [adroite]
- headword: adversaire
  partOfSpeech: noun
  gender: both
  minLevel: 3
  levels:
    1: La personne contre qui on joue dans un match.
    2: Personne que l'on essaie de battre dans un jeu ou un combat.
    3: Personne opposée à une autre dans une compétition, un procès ou un conflit.
    4: Celui ou celle que l'on combat selon des règles, sans forcément le haïr.
    5: Personne qui tient le camp opposé. L'« ennemi » veut nuire, le « rival » convoite le même bien ; lui se définit par sa seule position dans la lutte.
    6: En théorie politique, opposant dont on combat les idées tout en reconnaissant la légitimité ; Chantal Mouffe en fait la figure propre du conflit démocratique.
    7: Celui qui est tourné contre soi. Terme du barreau et de la guerre à Rome, il sert dans la langue biblique à nommer le diable, traduisant l'hébreu satan.
  childExample: À la fin du match, je serre la main de mon adversaire.
  example: La joueuse d'échecs a mis son adversaire mat en vingt coups.
  otherSenses:
    - { minLevel: 4, text: "Personne hostile à une idée ou à un projet." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui est en face ».
  etymology: Du latin adversarius, de adversus, « tourné contre ».
  etymons: [{ dictId: latin, headword: adversarius, meaning: opposant }]
  synonyms: [rival, concurrent, opposant]
  family: [adverse, adversité]
- headword: adversité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand les malheurs arrivent les uns après les autres, comme perdre sa maison puis tomber malade.
    2: Période de malheurs et de grandes difficultés.
    3: Sort contraire ; situation de celui qui subit des revers.
    4: Suite d'épreuves vue comme une force hostile, qui révèle le caractère.
    5: Fortune durablement contraire. Le « malheur » se subit et se pleure ; l'adversité, presque personnifiée, s'affronte.
    6: En psychologie du développement, ensemble des conditions de vie éprouvantes, deuils, violences ou pauvreté, par rapport auxquelles se définit la résilience.
    7: Hostilité du sort, couplée depuis les moralistes latins à la prospérité. Sartre parle du coefficient d'adversité des choses, résistance que seul un projet libre fait apparaître.
  childExample: Tempête, faim, naufrage, les marins sont restés unis dans l'adversité.
  example: Ruinée puis malade, elle n'a jamais baissé les bras face à l'adversité.
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui est contre nous ».
  etymology: Du latin adversitas, « opposition, malheur », de adversus, « contraire ».
  etymons: [{ dictId: latin, headword: adversitas, meaning: opposition }, { dictId: latin, headword: adversus, meaning: contraire }]
  synonyms: [infortune, malheur, malchance]
  family: [adverse, adversaire]
- headword: affable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui accueille les gens avec un sourire et des mots gentils.
    2: Qui est aimable et à qui l'on parle facilement.
    3: Qui accueille et écoute les autres avec bienveillance.
    4: D'un abord facile et courtois, notamment envers des inconnus ou des subordonnés.
    5: Gracieux dans l'accueil. Plus chaleureux que « poli », moins intime que « cordial », le mot décrit des manières sans garantir les sentiments.
    6: D'un commerce agréable. Dans la morale thomiste, qualifie celui qui tient le juste milieu entre le flatteur et le querelleur.
    7: Accueillant, littéralement « à qui l'on peut parler ». Ce sens passif explique qu'on en ait surtout loué les princes, dont l'accès n'allait pas de soi.
  childExample: Toujours affable, le boulanger a un mot gentil pour chaque client.
  example: On le disait froid et distant ; je trouvai un hôte affable et souriant.
  plainEtymology: Vient d'un mot latin qui veut dire « à qui l'on peut parler ».
  etymology: Du latin affabilis, de affari, « adresser la parole à ».
  etymons: [{ dictId: latin, headword: affabilis, meaning: d'un abord facile }]
  synonyms: [aimable, avenant, accueillant]
  family: [affabilité, affablement, ineffable]
- headword: affecté
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui fait des manières, comme quelqu'un qui prend une voix de prince pour paraître important.
    2: Qui n'est pas naturel et cherche à se faire remarquer.
    3: Qui manque de naturel et de simplicité.
    4: Étudié pour produire un effet de distinction, au point de sonner faux.
    5: D'une recherche trop visible. Ce qui est « feint » peut tromper ; ce qui est affecté se trahit par son excès même.
    6: En rhétorique, se dit du style qui pèche par désir de briller ; Quintilien y voit le pire des défauts, parce qu'on le recherche au lieu de l'éviter.
    7: Dépourvu de naturel, d'après un verbe latin signifiant « ambitionner ». La civilité de cour en fait l'envers de la sprezzatura, cette aisance qui, chez Castiglione, dissimule l'art.
  childExample: Pour jouer la marquise, Zoé prend un ton affecté et lève le petit doigt.
  example: Son accent anglais, affecté et snob, disparaissait dès qu'il se fâchait.
  otherSenses:
    - { minLevel: 3, text: "Touché et attristé par un événement." }
    - { minLevel: 4, text: "Nommé à un poste, ou réservé à un usage." }
  plainEtymology: Vient d'un mot latin qui veut dire « chercher à avoir ».
  etymology: Participe de affecter, du latin affectare, « rechercher, ambitionner ».
  etymons: [{ dictId: latin, headword: affectare, meaning: rechercher }]
  synonyms: [maniéré, apprêté, précieux]
  family: [affecter, affectation]
  forms: [affectée]
- headword: affirmer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Dire « c'est vrai ! » en étant bien sûr de soi.
    2: Dire avec assurance qu'une chose est vraie.
    3: Présenter fermement un fait ou une opinion comme certains.
    4: Donner pour vrai en engageant sa parole, avec ou sans preuve.
    5: Énoncer catégoriquement. Pour rapporter un propos, le verbe reste neutre, tandis que « prétendre » jette le doute et que « soutenir » suppose un contradicteur.
    6: En logique classique, poser qu'un prédicat convient à un sujet, par opposition à nier ; cette alternative constitue la qualité du jugement.
    7: Déclarer vrai, proprement « rendre ferme », comme son parent « affermir ». Nietzsche étend le mot du jugement à l'existence, pour dire le oui adressé à la vie.
  childExample: Je peux affirmer que le chat a volé le jambon, je l'ai vu !
  example: Rien ne permet d'affirmer ni de nier que l'incendie soit criminel.
  otherSenses:
    - { minLevel: 4, text: "Manifester nettement sa volonté, son autorité ou sa personnalité." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre solide ».
  etymology: Du latin affirmare, « consolider, assurer », de firmus, « ferme ».
  etymons: [{ dictId: latin, headword: affirmare, meaning: assurer }, { dictId: latin, headword: firmus, meaning: solide }]
  synonyms: [assurer, soutenir, certifier]
  family: [affirmation, affirmatif, réaffirmer]
- headword: affliction
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 5
  levels:
    1: Très gros chagrin, comme quand une personne qu'on aime est morte.
    2: Grande tristesse causée par un malheur.
    3: Peine profonde et durable qui suit une épreuve.
    4: Douleur morale grave, accompagnée d'abattement, en particulier dans le deuil.
    5: État d'une âme frappée par le malheur. Plus solennelle que le « chagrin », elle a toujours une cause, contrairement à la « mélancolie ».
    6: Souffrance qui abat. Dans la Bible et l'éloquence sacrée, elle désigne aussi l'épreuve envoyée au juste et appelle son corrélat, la consolation.
    7: Accablement douloureux, selon l'image latine d'un corps jeté à terre. Le mot a nommé les mortifications du pénitent avant de se restreindre à la peine intérieure.
  childExample: La mort du bon roi plongea tout le pays dans l'affliction.
  example: Aucune parole de condoléances ne pouvait adoucir l'affliction de la veuve.
  plainEtymology: Vient d'un mot latin qui veut dire « jeter à terre ».
  etymology: Du latin afflictio, de affligere, « abattre ».
  etymons: [{ dictId: latin, headword: afflictio, meaning: tourment }, { dictId: latin, headword: affligere, meaning: abattre }]
  synonyms: [désolation, douleur, peine]
  childSynonyms: [chagrin, tristesse]
  family: [affliger, affligeant, afflictif]
- headword: affliger
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Rendre quelqu'un si triste qu'il a envie de pleurer.
    2: Faire beaucoup de peine à quelqu'un.
    3: Causer une profonde tristesse.
    4: Atteindre douloureusement quelqu'un, par un malheur ou par un spectacle désolant.
    5: Plonger dans la peine, plus gravement qu'« attrister ». Par ironie, le verbe dit aussi la consternation devant la médiocrité.
    6: Frapper d'une douleur ou d'un mal. L'ancien droit pénal en a tiré les peines afflictives, qui atteignaient le condamné dans son corps ou sa liberté.
    7: Peiner profondément. Du choc physique que disait le latin, on est passé au fléau qui frappe un pays, puis au seul retentissement du malheur dans l'âme.
  childExample: La mort de son vieux chien va beaucoup affliger grand-père.
  example: Il tut la triste nouvelle, de peur d'affliger sa mère.
  otherSenses:
    - { minLevel: 5, text: "Frapper durablement d'un mal, d'un défaut ou d'une calamité." }
  plainEtymology: Vient d'un mot latin qui veut dire « frapper, abattre ».
  etymology: Du latin affligere, « jeter à terre, abattre ».
  etymons: [{ dictId: latin, headword: affligere, meaning: abattre }]
  synonyms: [attrister, peiner, désoler]
  family: [affliction, affligeant, affligé]
- headword: affluent
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Rivière qui verse son eau dans une autre rivière ou dans un fleuve.
    2: Cours d'eau qui se jette dans un autre.
    3: Cours d'eau qui en rejoint un autre, généralement plus important, et le grossit.
    4: Rivière qui perd son nom en mêlant ses eaux à celles d'un cours principal.
    5: Cours d'eau tributaire d'un autre. Il se distingue du « fleuve », qui atteint la mer, et du « confluent », qui est le lieu de la rencontre.
    6: En hydrologie, branche d'un réseau qui alimente un drain principal ; l'usage prime parfois le débit, l'Yonne l'emportant sur la Seine à leur jonction.
    7: Rivière qui « coule vers » une autre. Cet ancien adjectif, substantivé par les géographes, garde la finale latine qui le sépare du participe « affluant ».
  childExample: La Marne se jette dans la Seine, c'est son affluent.
  example: La Saône, principal affluent du Rhône, le rejoint à Lyon.
  plainEtymology: Vient d'un mot latin qui veut dire « qui coule vers ».
  etymology: Du latin affluens, participe de affluere, « couler vers ».
  etymons: [{ dictId: latin, headword: affluens, meaning: qui coule vers }]
  family: [affluer, affluence, afflux, confluent]
- headword: affranchir
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire à un esclave qu'il est libre et n'a plus de maître.
    2: Rendre libre une personne qui ne l'était pas.
    3: Donner la liberté à un esclave ou à un serf ; délivrer d'une dépendance.
    4: Soustraire à une domination ou à une contrainte, y compris celle des préjugés.
    5: Faire passer de la servitude à la liberté. « Délivrer » met fin à une captivité de fait ; ce verbe change une condition.
    6: En droit romain, libérer un esclave par la manumission ; celui-ci peut devenir citoyen, mais conserve des devoirs envers son ancien maître, devenu son patron.
    7: Rendre « franc », c'est-à-dire libre, d'après le nom du peuple conquérant. La liberté médiévale étant d'abord exemption de taxe, le verbe a pu passer à la lettre au port payé.
  childExample: Le maître romain décide d'affranchir son esclave, qui devient un homme libre.
  example: Un citoyen romain pouvait affranchir ses esclaves par testament.
  otherSenses:
    - { minLevel: 3, text: "Payer l'envoi d'une lettre ou d'un colis en y mettant un timbre." }
  plainEtymology: Vient de « franc », qui voulait dire « libre ».
  etymology: Dérivé de franc, au sens ancien de « libre », tiré du nom des Francs.
  synonyms: [libérer, émanciper]
  family: [affranchissement, affranchi, franc, franchise]
- headword: affronter
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Aller vers ce qui fait peur sans se sauver, comme un chevalier devant un dragon.
    2: Faire face avec courage à un adversaire ou à un danger.
    3: Aller au-devant d'un ennemi, d'un péril ou d'une difficulté.
    4: Accepter résolument une épreuve que l'on pourrait être tenté de fuir.
    5: Faire front à un adversaire ou, au figuré, à une réalité pénible. « Braver » y ajoute le défi, « subir » en retire l'initiative.
    6: Se placer ou placer face à face. L'héraldique le dit de deux animaux qui se regardent, la chirurgie des bords d'une plaie que l'on rapproche.
    7: Aborder de front. Le verbe a aussi signifié tromper effrontément, et son dérivé « affront » garde l'idée d'une offense faite en plein visage.
  childExample: Le chevalier prend son épée pour affronter le dragon.
  example: En finale, la France devra affronter le tenant du titre.
  plainEtymology: Vient du mot « front », car on se tient front contre front.
  etymology: Dérivé de front, du latin frons, « front ».
  etymons: [{ dictId: latin, headword: frons, meaning: front }]
  synonyms: [braver, combattre, défier]
  family: [affrontement, affront, front, confronter]
- headword: agile
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🤸
  levels:
    1: Qui saute et grimpe facilement, comme un singe.
    2: Qui bouge vite et avec souplesse.
    3: Qui a de l'aisance et de la rapidité dans ses mouvements.
    4: Dont les mouvements vifs et légers semblent se jouer des obstacles.
    5: Prompt à se mouvoir et, pour l'esprit, à passer d'une idée à l'autre. Il joint la vitesse à ce que « souple » dit de la flexibilité.
    6: Capable de changer vite de direction sans perdre l'équilibre. La gestion de projet en a tiré le nom de méthodes fondées sur des cycles courts et l'adaptation.
    7: Qui se meut aisément, d'après un verbe latin signifiant « mettre en mouvement ». La scolastique attribuait cette qualité aux corps ressuscités, parfaitement dociles à l'âme.
  childExample: Agile comme un écureuil, Lina grimpe tout en haut de l'arbre.
  example: Encore agile à soixante-dix ans, le berger sautait de rocher en rocher.
  otherSenses:
    - { minLevel: 3, text: "Se dit d'un esprit qui comprend et réagit vite." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui bouge facilement ».
  etymology: Du latin agilis, « mobile, leste », de agere, « mettre en mouvement ».
  etymons: [{ dictId: latin, headword: agilis, meaning: leste }]
  synonyms: [leste, souple, alerte]
  family: [agilité, agilement]
- headword: agnostique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui répond « on ne peut pas savoir » quand on lui demande si Dieu existe.
    2: Qui pense qu'il est impossible de savoir si Dieu existe.
    3: Qui tient l'existence de Dieu et l'absolu pour inconnaissables.
    4: Qui refuse de trancher en matière religieuse, par conscience des limites de la raison.
    5: Qui suspend son jugement sur le divin. L'« athée » nie, le « sceptique » doute de tout ; lui ne récuse que le savoir portant au-delà de l'expérience.
    6: En philosophie de la religion, qui juge la question de Dieu indécidable, soit en l'état des preuves, soit par principe ; se dit par extension de toute neutralité théorique.
    7: Qui déclare l'absolu hors d'atteinte. Thomas Huxley forgea le mot vers 1869, par opposition aux gnostiques, qui prétendaient connaître ce que lui-même avouait ignorer.
  childExample: Mon oncle est agnostique, il dit que personne ne peut savoir si Dieu existe.
  example: Ni croyante ni athée, elle se déclare agnostique.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 6, text: "Personne qui tient l'existence de Dieu pour impossible à établir comme à réfuter." }
  plainEtymology: Vient d'un mot grec qui veut dire « inconnu ».
  etymology: De l'anglais agnostic, formé d'après le grec ἄγνωστος, « inconnu, inconnaissable ».
  etymons: [{ dictId: greek, headword: ἄγνωστος, meaning: inconnu }]
  family: [agnosticisme, gnose, gnostique]
