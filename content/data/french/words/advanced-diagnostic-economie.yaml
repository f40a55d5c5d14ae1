- headword: diagnostic
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🩺
  levels:
    1: Ce que dit le médecin quand il a trouvé quelle maladie tu as.
    2: Le fait de reconnaître une maladie d'après ses signes.
    3: Identification d'une maladie à partir des symptômes et des examens.
    4: Jugement par lequel un praticien nomme un mal, et dont dépend le choix du traitement.
    5: Détermination de la nature d'un mal ; par extension, analyse d'une panne ou d'une crise. Il porte sur le présent, le « pronostic » sur l'avenir.
    6: En médecine, identification d'une affection ; il est dit positif quand il l'établit, différentiel quand il écarte les maladies voisines, étiologique quand il en trouve la cause.
    7: Reconnaissance d'une maladie à ses signes. Ancien adjectif devenu nom, il change de fondement avec la méthode anatomoclinique, qui rapporte les symptômes à des lésions.
  childExample: Le médecin regarde ma gorge et donne son diagnostic, c'est une angine.
  example: La prise de sang a confirmé le diagnostic de diabète.
  otherSenses:
    - { minLevel: 4, text: "Évaluation de l'état d'un appareil, d'un logement ou d'une situation." }
  plainEtymology: Vient d'un mot grec qui veut dire « capable de reconnaître ».
  etymology: Du grec διαγνωστικός, « capable de discerner », de διάγνωσις, « discernement ».
  etymons: [{ dictId: greek, headword: διαγνωστικός, meaning: capable de discerner }, { dictId: greek, headword: διάγνωσις, meaning: discernement }]
  synonyms: [identification, évaluation]
  family: [diagnostiquer, diagnostique, pronostic]
- headword: dialogue
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 💬
  levels:
    1: Moment où deux personnes se parlent et se répondent chacune à leur tour.
    2: Conversation entre deux ou plusieurs personnes.
    3: Échange de paroles entre des personnes ou entre les personnages d'une œuvre.
    4: Échange où chacun écoute l'autre, avec la volonté de se comprendre ou de s'accorder.
    5: Entretien à répliques alternées ; par extension, concertation entre groupes. Il poursuit un objet commun, tandis que la « conversation » va au hasard.
    6: En philosophie, recherche menée par questions et réponses, et genre littéraire qui la met en scène, de Platon à Diderot.
    7: Échange de paroles, dont le préfixe grec signifie « à travers » et non « deux » ; Platon définit la pensée elle-même comme un entretien silencieux de l'âme avec soi.
  childExample: Dans un dialogue, on met un tiret chaque fois qu'un autre personnage parle.
  example: Après des semaines de grève, direction et syndicats ont renoué le dialogue.
  plainEtymology: Vient d'un mot grec qui veut dire « conversation ».
  etymology: Du latin dialogus, emprunté au grec διάλογος, « entretien ».
  etymons: [{ dictId: latin, headword: dialogus, meaning: entretien }, { dictId: greek, headword: διάλογος, meaning: entretien }]
  synonyms: [conversation, entretien, échange]
  family: [dialoguer, dialoguiste, monologue]
- headword: diamètre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Trait droit qui coupe un rond en deux en passant par son milieu.
    2: Segment qui traverse un cercle en passant par son centre.
    3: Segment joignant deux points d'un cercle par le centre ; sa longueur, double du rayon.
    4: La plus longue corde d'un cercle, dont la mesure sert à exprimer la grosseur des objets ronds.
    5: Corde passant par le centre et, par métonymie, largeur d'un corps rond. « Calibre » se dit surtout de l'intérieur d'un tube ou d'une arme.
    6: Plus grande largeur d'une figure ; dans un espace métrique, borne supérieure des distances entre deux points d'une partie.
    7: Droite qui, chez Euclide, passe par le centre du cercle et le partage également ; le grec nommait de même la diagonale du carré.
  childExample: Le diamètre d'un cercle mesure deux fois son rayon.
  example: On obtient la circonférence en multipliant le diamètre par pi.
  plainEtymology: Vient de deux mots grecs qui veulent dire « mesure à travers ».
  etymology: Par le latin, du grec διάμετρος, de διά, « à travers », et μέτρον, « mesure ».
  etymons: [{ dictId: greek, headword: διάμετρος, meaning: ligne transversale }, { dictId: greek, headword: μέτρον, meaning: mesure }]
  family: [diamétral, diamétralement, mètre]
- headword: diaphane
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Si fin que la lumière passe à travers, comme un pétale devant le soleil.
    2: Qui laisse passer la lumière sans qu'on voie nettement au travers.
    3: Qui se laisse traverser par la lumière sans être tout à fait transparent.
    4: D'une finesse lumineuse, qui donne une impression de fragilité.
    5: Perméable à la lumière ; d'un teint, très pâle et délicat. « Translucide » en est l'équivalent technique, dépourvu de valeur poétique.
    6: Qui transmet la lumière en la diffusant ; en histoire de l'art, Hans Jantzen qualifie ainsi la paroi gothique, qui semble doublée d'un fond lumineux.
    7: Qui laisse paraître à travers soi. Aristote nomme ainsi le milieu, air ou eau, qui rend la couleur visible et dont la lumière est l'acte.
  childExample: La fée porte un voile diaphane, si fin que le soleil passe à travers.
  example: On devinait les veines sous sa peau diaphane.
  plainEtymology: Vient d'un mot grec qui veut dire « qui laisse voir à travers ».
  etymology: Du grec διαφανής, « transparent », de διά, « à travers », et φαίνω, « faire paraître ».
  etymons: [{ dictId: greek, headword: διαφανής, meaning: transparent }, { dictId: greek, headword: φαίνω, meaning: faire paraître }]
  synonyms: [translucide, vaporeux]
  family: [diaphanéité]
- headword: diatribe
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Long discours plein de colère contre quelqu'un ou quelque chose.
    2: Discours ou texte qui critique très violemment.
    3: Critique amère et violente, parfois injurieuse.
    4: Attaque verbale emportée, où l'indignation l'emporte sur l'argumentation.
    5: Discours violemment hostile. Plus développée que l'« invective », elle est moins méthodique que le « réquisitoire » et peut rester orale, à la différence du « pamphlet ».
    6: Attaque véhémente ; les philologues appellent aussi de ce nom la prédication morale des cyniques et des stoïciens, qui apostrophe un contradicteur fictif.
    7: En grec, temps passé, puis entretien d'école ; devenu dissertation critique, le mot prend au XVIIIe siècle, celui de Voltaire, le sens d'écrit virulent.
  childExample: Rouge de colère, le voisin se lance dans une longue diatribe contre les motos.
  example: Le député prononça une violente diatribe contre le gouvernement.
  plainEtymology: Vient d'un mot grec qui voulait dire « passe-temps », puis « discussion ».
  etymology: Du latin diatriba, « discussion », du grec διατριβή, « passe-temps, entretien philosophique ».
  etymons: [{ dictId: latin, headword: diatriba, meaning: discussion }, { dictId: greek, headword: διατριβή, meaning: passe-temps }]
  synonyms: [philippique, invective, pamphlet]
  childSynonyms: [attaque, critique]
- headword: dichotomie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Partage en deux groupes bien séparés, comme les nombres pairs et les nombres impairs.
    2: Séparation nette en deux parties qui s'opposent.
    3: Division d'un ensemble ou d'une notion en deux éléments qui s'excluent.
    4: Opposition tranchée entre deux termes, à laquelle on reproche souvent d'ignorer les nuances.
    5: Division en deux classes exclusives qui épuisent un domaine. Elle sépare, alors que la « dualité » fait coexister deux aspects dans un même être.
    6: En algorithmique, méthode qui coupe en deux, à chaque étape, l'intervalle de recherche, d'où un nombre d'étapes logarithmique.
    7: Division par deux, dont Platon fait une méthode de définition dans le Sophiste ; le terme nomme aussi un paradoxe de Zénon et la Lune à demi éclairée.
  childExample: Ranger tous les personnages en deux camps, gentils ou méchants, c'est faire une dichotomie.
  example: Cet anthropologue refuse la dichotomie qui coupe le réel en deux, nature et culture.
  plainEtymology: Vient de mots grecs qui veulent dire « couper en deux ».
  etymology: Du grec διχοτομία, « division en deux », de δίχα, « en deux », et τέμνω, « couper ».
  etymons: [{ dictId: greek, headword: διχοτομία, meaning: division en deux }, { dictId: greek, headword: τέμνω, meaning: couper }]
  synonyms: [bipartition, opposition, division]
  family: [dichotomique, dichotome]
- headword: dictature
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Pays où un chef commande tout et où personne n'a le droit de protester.
    2: Façon de gouverner où une personne ou un groupe garde tous les pouvoirs par la force.
    3: Régime politique sans élections libres, où le pouvoir s'exerce sans contrôle.
    4: Régime autoritaire, souvent né d'un coup de force, qui se maintient par la censure et la répression.
    5: Concentration sans contrôle des pouvoirs ; au figuré, emprise d'une norme. Elle exige l'obéissance, quand le « totalitarisme » veut en outre refaçonner toute la société.
    6: En théorie de l'État, pouvoir affranchi des limites légales ; Carl Schmitt distingue celle qui suspend l'ordre pour le sauver de celle qui en fonde un nouveau.
    7: À Rome, magistrature d'exception légale et limitée à six mois ; détournée par Sylla et César, elle a fini par nommer le pouvoir illimité, contraire de la démocratie.
  childExample: Dans une dictature, un seul chef décide et l'on ne peut pas voter librement.
  example: Après le coup d'État, les généraux instaurèrent une dictature militaire.
  plainEtymology: Vient d'un verbe latin qui veut dire « dicter, ordonner ».
  etymology: Du latin dictatura, « charge de dictateur », de dictare, « dicter, prescrire ».
  etymons: [{ dictId: latin, headword: dictatura, meaning: charge de dictateur }]
  synonyms: [tyrannie, despotisme, autocratie]
  family: [dictateur, dictatorial, dicter]
- headword: didactique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Fait pour apprendre quelque chose, comme un livre qui explique les volcans.
    2: Qui sert à enseigner.
    3: Dont le but est d'instruire, en parlant d'un ouvrage ou d'un exposé.
    4: Qui vise à instruire avec méthode, au risque de paraître scolaire.
    5: Destiné à transmettre un savoir. L'adjectif regarde l'organisation des contenus, là où « pédagogique » regarde plutôt la relation avec l'élève.
    6: En poétique, qualifie le genre qui expose un savoir en vers, comme les Géorgiques ; en lexicographie, un terme propre à la langue savante.
    7: Propre à instruire. Titre d'honneur tant que la poésie devait joindre l'utile à l'agréable, il devient un reproche avec Baudelaire, qui dénonce l'hérésie de l'enseignement.
  childExample: Ce jeu didactique a été inventé pour enseigner les fractions.
  example: La fable a une visée didactique, puisqu'elle cherche à instruire.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 5, text: "Étude des méthodes d'enseignement propres à une discipline." }
  plainEtymology: Vient d'un verbe grec qui veut dire « enseigner ».
  etymology: Du grec διδακτικός, « propre à instruire », de διδάσκω, « enseigner ».
  etymons: [{ dictId: greek, headword: διδακτικός, meaning: propre à instruire }, { dictId: greek, headword: διδάσκω, meaning: enseigner }]
  synonyms: [pédagogique, éducatif, instructif]
  family: [didactisme, autodidacte, didacticien]
- headword: didascalie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Petite note qui dit à l'acteur quoi faire, comme « il sort en courant ».
    2: Indication écrite dans une pièce de théâtre, que les acteurs ne prononcent pas.
    3: Indication de l'auteur sur le décor, les gestes ou le ton, dans un texte théâtral.
    4: Consigne scénique, souvent en italique, qui guide la mise en scène et l'imagination du lecteur.
    5: Tout ce qui, dans une pièce, n'est pas « réplique » et règle le jeu ; on la dit interne quand le dialogue lui-même indique le geste.
    6: En études théâtrales, indication scénique où l'auteur parle en son nom ; rare chez Racine, elle constitue tout le texte d'Acte sans paroles de Beckett.
    7: En Grèce, instruction du chœur par le poète, puis notice sur les concours dramatiques ; la critique moderne en a fait le nom des indications scéniques.
  childExample: Dans notre pièce, la didascalie en italique dit que je dois entrer en boitant.
  example: Entre deux répliques, une didascalie précise que le personnage parle à voix basse.
  plainEtymology: Vient d'un mot grec qui veut dire « enseignement ».
  etymology: Du grec διδασκαλία, « enseignement, instructions données au chœur ».
  etymons: [{ dictId: greek, headword: διδασκαλία, meaning: enseignement }]
  synonyms: [indication scénique]
  family: [didascalique, didactique]
- headword: diégèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Le monde où vivent les personnages d'une histoire, avec ses lieux et ses règles.
    2: Monde dans lequel se passe un livre ou un film.
    3: Univers, avec son espace et son temps, où se déroule l'histoire racontée.
    4: Tout ce qui est réel pour les personnages, y compris ce que le récit ne montre pas.
    5: Univers construit par un récit. Plus vaste que l'« intrigue », simple chaîne d'événements, elle se distingue aussi de la « narration », qui la fait exister.
    6: En narratologie, univers de l'histoire, par rapport auquel Genette situe le narrateur ; au cinéma, une musique en relève si les personnages peuvent l'entendre.
    7: Monde de la fiction, ainsi nommé vers 1950 dans le cercle d'Étienne Souriau ; ce sens diffère de la diègèsis de Platon, qui désigne l'acte de raconter.
  childExample: Les dragons existent dans la diégèse de ce film, c'est-à-dire dans le monde de ses héros.
  example: La chanson appartient à la diégèse, puisque les personnages l'entendent à la radio.
  plainEtymology: Vient d'un mot grec qui veut dire « récit ».
  etymology: Du grec διήγησις, « récit », repris au XXe siècle par les théoriciens du cinéma.
  etymons: [{ dictId: greek, headword: διήγησις, meaning: récit }]
  synonyms: [univers fictionnel]
  family: [diégétique, extradiégétique, intradiégétique]
- headword: dignité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui fait que chaque personne, riche ou pauvre, mérite le respect.
    2: Respect que l'on doit à tout être humain et à soi-même.
    3: Valeur propre de la personne, qui interdit de l'humilier ou de la traiter en objet.
    4: Valeur égale et inaliénable de tout être humain, qui ne dépend ni du mérite ni du rang.
    5: Valeur qui commande le respect, et tenue de celui qui en a conscience. L'« honneur » dépend du regard d'un groupe ; elle tient à la seule humanité.
    6: En droit, principe protégeant la personne contre l'asservissement et la dégradation, auquel le Conseil constitutionnel a reconnu valeur constitutionnelle en 1994.
    7: À Rome, prestige attaché au rang ; le mot s'est universalisé jusqu'à désigner chez Kant la valeur absolue de ce qui n'a pas de prix.
  childExample: Humilier quelqu'un, c'est ne pas respecter sa dignité.
  example: Ces conditions de détention portent atteinte à la dignité humaine.
  otherSenses:
    - { minLevel: 4, text: "Attitude calme et retenue, qui inspire le respect." }
    - { minLevel: 5, text: "Haute fonction ou titre qui donne un rang éminent." }
  plainEtymology: Vient d'un mot latin qui veut dire « mérite ».
  etymology: Du latin dignitas, « mérite, rang », de dignus, « digne ».
  etymons: [{ dictId: latin, headword: dignitas, meaning: mérite }]
  synonyms: [grandeur, noblesse, honneur]
  family: [digne, dignement, dignitaire, indigne]
- headword: digression
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Moment où l'on parle d'autre chose au milieu de son histoire, avant d'y revenir.
    2: Passage où l'on s'éloigne de son sujet.
    3: Développement qui s'écarte du sujet principal d'un discours ou d'un texte.
    4: Détour du propos, tenu pour un défaut dans un exposé et pour un charme dans la causerie.
    5: Écart provisoire hors du sujet. Plus ample que la « parenthèse », elle suppose un retour, ce qui la sépare de la « divagation ».
    6: En rhétorique, développement étranger à la cause, destiné à délasser ou à émouvoir les juges avant de revenir à l'argumentation.
    7: Sortie hors du sujet, tolérée comme ornement par les Anciens ; Montaigne, Sterne et Diderot en font un principe de composition, qui brouille l'idée même de sujet principal.
  childExample: Après une longue digression sur son chat, mamie reprend enfin son histoire.
  example: Pardonnez cette digression, je reviens à mon sujet.
  plainEtymology: Vient d'un verbe latin qui veut dire « s'éloigner ».
  etymology: Du latin digressio, « éloignement », de digredi, « s'écarter ».
  etymons: [{ dictId: latin, headword: digressio, meaning: éloignement }]
  synonyms: [parenthèse, excursus]
  childSynonyms: [détour]
  family: [digresser, digressif]
- headword: dilapider
  partOfSpeech: verb
  minLevel: 5
  emoji: 💸
  levels:
    1: Dépenser tout son argent n'importe comment, comme vider sa tirelire pour des bonbons.
    2: Gaspiller beaucoup d'argent.
    3: Dépenser des biens de façon excessive et désordonnée.
    4: Gaspiller une fortune que d'autres avaient amassée ou dont on avait la garde.
    5: Dissiper un patrimoine ; au figuré, un crédit ou un talent. On peut « gaspiller » peu de chose, mais on ne dilapide qu'un capital.
    6: Dissiper un patrimoine ; en droit romain, celui qui traitait ainsi les biens de sa famille était déclaré prodigue et placé sous curatelle.
    7: Gaspiller, sens déjà présent dans le verbe latin, formé sur le nom de la pierre ; on l'explique d'ordinaire par l'image de cailloux jetés de tous côtés.
  childExample: À force de fêtes, le prince va dilapider tout le trésor de son père.
  example: Il lui a suffi de deux ans pour dilapider son héritage au casino.
  plainEtymology: Vient d'un verbe latin qui veut dire « jeter de tous côtés, comme des pierres ».
  etymology: Du latin dilapidare, « disperser, gaspiller », de lapis, « pierre ».
  etymons: [{ dictId: latin, headword: dilapidare, meaning: gaspiller }, { dictId: latin, headword: lapis, meaning: pierre }]
  synonyms: [gaspiller, dissiper]
  family: [dilapidation, dilapidateur]
- headword: dilemme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Choix très difficile entre deux choses, comme deux anniversaires d'amis le même jour.
    2: Situation où il faut choisir entre deux solutions qui ont chacune un défaut.
    3: Obligation de choisir entre deux partis comportant l'un et l'autre des inconvénients.
    4: Choix déchirant entre deux valeurs, comme celui de Rodrigue entre l'amour et l'honneur.
    5: Choix forcé dont chaque issue coûte un sacrifice. L'« alternative » offre simplement deux voies, sans que toutes deux soient mauvaises.
    6: En philosophie morale, situation où un agent est tenu à deux actions incompatibles, de sorte qu'il manquera à un devoir quoi qu'il fasse.
    7: D'abord argument dont les deux hypothèses mènent à la même conclusion, le terme est passé du piège logique tendu à l'adversaire au choix impossible vécu par le sujet.
  childExample: Mentir ou faire punir mon ami, quel terrible dilemme !
  example: Venger son père ou garder Chimène, tel est le dilemme de Rodrigue.
  plainEtymology: Vient d'un mot grec qui veut dire « double proposition ».
  etymology: Par le latin, du grec δίλημμα, « argument à deux prémisses », de λῆμμα, « prémisse ».
  etymons: [{ dictId: greek, headword: δίλημμα, meaning: double prémisse }, { dictId: greek, headword: λῆμμα, meaning: prémisse }]
  synonyms: [choix cornélien, alternative]
  childSynonyms: [choix]
  family: [lemme, trilemme]
- headword: diligent
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  forms: [diligente]
  levels:
    1: Qui travaille vite et bien, comme une abeille.
    2: Qui fait son travail avec soin et sans tarder.
    3: Qui agit avec une rapidité efficace et appliquée.
    4: Empressé et consciencieux, surtout dans une tâche accomplie pour autrui.
    5: Qui unit le soin à la promptitude. « Expéditif » sacrifie le premier à la seconde, et « zélé » peut suggérer l'excès.
    6: En droit, qui apporte à ses obligations le soin attendu ; en procédure, la partie qui l'est le plus est celle qui agit la première.
    7: Issu d'un verbe latin signifiant « aimer, choisir », l'adjectif a dit le soin avant la promptitude, laquelle a donné son nom à la diligence des voyageurs.
  childExample: Rapide et soigneux, le messager diligent a porté toutes les lettres avant midi.
  example: Grâce à un notaire diligent, la succession fut réglée sans retard ni erreur.
  plainEtymology: Vient d'un mot latin qui veut dire « soigneux ».
  etymology: Du latin diligens, « attentif, soigneux », de diligere, « estimer, aimer ».
  etymons: [{ dictId: latin, headword: diligens, meaning: soigneux }]
  synonyms: [empressé, prompt, zélé]
  childSynonyms: [rapide, appliqué]
  family: [diligence, diligemment, diligenter]
- headword: dionysiaque
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Fou de joie et sans limites, comme une fête où l'on danse toute la nuit.
    2: Qui rappelle les fêtes déchaînées du dieu grec de la vigne.
    3: Relatif à Dionysos ; marqué par l'ivresse et l'exaltation.
    4: Qui exprime un élan vital débordant, où la joie touche à la violence.
    5: Propre à Dionysos, puis à toute exaltation sans mesure. « Bachique » évoque les plaisirs du vin ; dionysiaque garde la gravité d'une transe sacrée.
    6: En histoire des religions, relatif au culte de Dionysos, avec ses cortèges, ses transes et les concours athéniens où s'épanouit le théâtre.
    7: D'épithète cultuelle, le mot devient concept dans La Naissance de la tragédie, où Nietzsche oppose l'ivresse qui dissout l'individu à la belle forme apollinienne.
  childExample: Tambours, cris et danses folles, la fête devient dionysiaque.
  example: Nietzsche oppose l'ivresse dionysiaque à la mesure apollinienne.
  plainEtymology: Vient de Dionysos, le dieu grec de la vigne et du théâtre.
  etymology: Par le latin, du grec Διονυσιακός, « de Dionysos », de Διόνυσος.
  etymons: [{ dictId: greek, headword: Διονυσιακός, meaning: de Dionysos }]
  synonyms: [bachique, frénétique]
  childSynonyms: [déchaîné]
  family: [dionysies, dionysisme]
- headword: diplomatie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Travail de ceux qui discutent avec les autres pays pour s'entendre sans se battre.
    2: Art de régler les affaires entre pays par la discussion.
    3: Conduite des relations entre États par la représentation et la négociation.
    4: Art de défendre les intérêts d'un pays sans recourir aux armes, par le compromis et la discrétion.
    5: Pratique de la négociation entre États ; au figuré, tact. La « politique étrangère » fixe les buts, dont elle est l'un des moyens.
    6: En droit international, conduite des rapports officiels entre États par des agents accrédités, dont la convention de Vienne de 1961 fixe les immunités.
    7: Art des relations entre États. Bien plus récent que les ambassades permanentes, le mot naît à la fin du XVIIIe siècle du vocabulaire des chartes et des traités.
  childExample: Grâce à la diplomatie, les ambassadeurs des deux pays ont évité la guerre.
  example: Quand la diplomatie échoue, les États sont tentés de recourir aux armes.
  otherSenses:
    - { minLevel: 3, text: "Habileté à traiter une affaire délicate sans froisser personne." }
  plainEtymology: Vient de « diplôme », qui désignait un document officiel plié en deux.
  etymology: Tiré de diplomatique, qui remonte au grec δίπλωμα, « document plié en deux ».
  etymons: [{ dictId: greek, headword: δίπλωμα, meaning: document plié en deux }]
  synonyms: [négociation]
  family: [diplomate, diplomatique, diplôme]
- headword: dirimant
  partOfSpeech: adjective
  minLevel: 7
  forms: [dirimante]
  levels:
    1: Qui empêche tout, comme ne pas savoir nager quand on veut devenir sauveteur.
    2: Se dit d'un obstacle si grave qu'il rend une chose impossible.
    3: Qui constitue un empêchement absolu ou rend un acte nul.
    4: Qui suffit à lui seul à ruiner un projet ou un raisonnement, quels qu'en soient les mérites.
    5: Qui annule ; d'une objection, sans réplique. « Rédhibitoire » se dit d'un défaut qui fait renoncer, dirimant d'un obstacle qui ôte toute validité.
    6: En droit du mariage, qualifie l'empêchement qui entraîne la nullité de l'union, par opposition à l'empêchement prohibitif, qui en interdit seulement la célébration.
    7: Proprement « qui sépare », ce terme des canonistes, appliqué à ce qui invalide un mariage, a gagné la langue de l'argumentation pour tout obstacle décisif.
  childExample: Pour devenir sauveteur en mer, ne pas savoir nager est un obstacle dirimant.
  example: Un premier mariage non dissous constitue un empêchement dirimant, qui rend nul le second.
  plainEtymology: Vient d'un verbe latin qui veut dire « séparer, rompre ».
  etymology: Du participe présent du latin dirimere, « séparer, rompre ».
  etymons: [{ dictId: latin, headword: dirimere, meaning: séparer }]
  synonyms: [rédhibitoire, insurmontable]
  family: [dirimer]
- headword: discernement
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Ce qui t'aide à voir si une idée est bonne ou mauvaise avant d'agir.
    2: Capacité à bien juger les choses.
    3: Faculté de distinguer le vrai du faux et le bien du mal.
    4: Justesse d'esprit qui tient compte des circonstances au lieu d'appliquer aveuglément une règle.
    5: Aptitude à juger en faisant les distinctions utiles. La « perspicacité » découvre ce qui est caché ; il démêle ce qui est confondu.
    6: En droit pénal, capacité de comprendre la portée de ses actes ; son abolition exclut la responsabilité, tandis que son altération peut atténuer la peine.
    7: D'abord action de séparer, puis faculté de bien juger ; chez Ignace de Loyola, il est l'art de reconnaître l'origine des mouvements de l'âme avant de choisir.
  childExample: Sur Internet, il faut du discernement pour trier le vrai et le faux.
  example: Selon les psychiatres, le discernement de l'accusé était altéré au moment des faits.
  plainEtymology: Vient de « discerner », d'un verbe latin qui veut dire « séparer, trier ».
  etymology: Dérivé de discerner, du latin discernere, « séparer, distinguer ».
  etymons: [{ dictId: latin, headword: discernere, meaning: séparer }]
  synonyms: [jugement, clairvoyance, lucidité]
  childSynonyms: [bon sens]
  family: [discerner, discernable, indiscernable]
- headword: discerner
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Arriver à voir une chose difficile à voir, comme un bateau dans le brouillard.
    2: Reconnaître quelque chose en faisant un effort d'attention.
    3: Percevoir un objet ou une différence malgré ce qui les rend peu visibles.
    4: Saisir, par les sens ou par l'esprit, ce qui échapperait à un regard moins attentif.
    5: Isoler par la vue ou le jugement. « Apercevoir » peut être fortuit ; discerner suppose qu'on dégage l'objet d'un fond confus.
    6: Percevoir comme distinct ; en optique, la possibilité de le faire pour deux points voisins définit le pouvoir de résolution d'un instrument.
    7: Reconnaître en séparant, d'après l'image latine du crible ; Leibniz pose que deux êtres entre lesquels rien ne permettrait de le faire n'en seraient qu'un.
  childExample: Dans le brouillard, j'arrive à peine à discerner la forme du bateau.
  example: Il est parfois difficile de discerner le vrai du faux.
  plainEtymology: Vient d'un verbe latin qui veut dire « séparer, trier ».
  etymology: Du latin discernere, « séparer », de cernere, « tamiser, distinguer ».
  etymons: [{ dictId: latin, headword: discernere, meaning: séparer }]
  synonyms: [distinguer, percevoir, reconnaître]
  family: [discernement, discernable, indiscernable]
- headword: discorde
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Grosse dispute qui dure et qui fâche des amis ou une famille.
    2: Désaccord grave qui dresse des personnes les unes contre les autres.
    3: Division violente et durable entre les membres d'un groupe.
    4: Mésentente profonde qui déchire ceux qui devraient être unis.
    5: État d'hostilité au sein d'une communauté. Le « désaccord » oppose des avis ; la discorde oppose les cœurs et survit à son motif.
    6: Dans la pensée politique antique, division intestine de la cité, tenue pour un mal pire que la guerre étrangère.
    7: Désunion des cœurs, personnifiée d'après l'Éris grecque, dont la pomme destinée à la plus belle déesse conduit au jugement de Pâris et à la guerre de Troie.
  childExample: Avec ses mensonges, il a semé la discorde entre les deux amis.
  example: La maison familiale est devenue une pomme de discorde entre les héritiers.
  plainEtymology: Vient d'un mot latin qui veut dire que les cœurs sont séparés.
  etymology: Du latin discordia, « désunion », formé sur cor, « cœur ».
  etymons: [{ dictId: latin, headword: discordia, meaning: désunion }, { dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [dissension, mésentente, zizanie]
  childSynonyms: [dispute]
  family: [discordant, discordance, concorde]
- headword: discréditer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire que plus personne ne croie quelqu'un, par exemple en le traitant de menteur.
    2: Faire perdre à quelqu'un la confiance des autres.
    3: Ruiner la réputation ou l'autorité d'une personne, d'une idée.
    4: Ôter toute crédibilité à quelqu'un, souvent pour s'épargner de lui répondre.
    5: Priver de la confiance dont on jouissait. « Dénigrer » nomme une tentative ; discréditer, un résultat, que l'on peut aussi provoquer contre soi.
    6: En théorie de l'argumentation, ruiner la crédibilité d'un locuteur plutôt que sa thèse, ce qui est le ressort de l'attaque personnelle.
    7: Faire perdre son crédit, à un papier-monnaie comme à un homme ; le verbe rappelle que valeur financière et réputation reposent sur une même croyance.
  childExample: Il raconte des mensonges sur Léa pour la discréditer, afin que personne ne la croie.
  example: L'avocat tenta de discréditer le témoin en rappelant ses anciens mensonges.
  plainEtymology: Vient du mot « crédit », qui veut aussi dire « confiance ».
  etymology: Formé de dis- et de crédit, qui remonte au latin credere, « croire ».
  etymons: [{ dictId: latin, headword: credere, meaning: croire }]
  synonyms: [déconsidérer, décrédibiliser, disqualifier]
  family: [discrédit, crédit, accréditer]
- headword: discrimination
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Traiter moins bien quelqu'un parce qu'il est différent, par exemple par sa couleur de peau.
    2: Injustice qui consiste à mettre des personnes à l'écart pour ce qu'elles sont.
    3: Traitement défavorable fondé sur l'origine, le sexe, la religion, le handicap ou un autre motif interdit.
    4: Inégalité de traitement illégitime, qui peut exister même sans intention de nuire.
    5: Traitement inégal selon un critère illégitime. Elle est un acte, alors que le « préjugé » est une opinion et la « ségrégation » une séparation dans l'espace.
    6: En droit, désavantage fondé sur un critère prohibé ; elle est indirecte quand une mesure apparemment neutre pénalise un groupe sans justification objective.
    7: Simple action de distinguer, sens que garde la psychologie de la perception, le mot a pris au XXe siècle la valeur de distinction injuste entre des personnes.
  childExample: Refuser un enfant dans un club à cause de sa couleur de peau est une discrimination.
  example: Écartée en raison de son âge, elle a porté plainte pour discrimination à l'embauche.
  otherSenses:
    - { minLevel: 5, text: "Action de distinguer avec précision deux choses, par exemple deux sons." }
  plainEtymology: Vient d'un mot latin qui veut dire « séparation ».
  etymology: Du latin discriminatio, « séparation », de discrimen, « ce qui sépare », avec l'influence de l'anglais.
  etymons: [{ dictId: latin, headword: discriminatio, meaning: séparation }, { dictId: latin, headword: discrimen, meaning: ce qui sépare }]
  synonyms: [inégalité de traitement, ségrégation]
  childSynonyms: [injustice]
  family: [discriminer, discriminatoire, discriminant]
- headword: discursif
  partOfSpeech: adjective
  minLevel: 7
  forms: [discursive]
  levels:
    1: Qui avance d'une idée à l'autre, comme on monte un escalier marche par marche.
    2: Qui arrive à une conclusion en raisonnant par étapes.
    3: Qui procède par une suite de raisonnements, et non par intuition.
    4: Qui atteint son objet pas à pas, avec plus de lenteur mais plus de contrôle qu'une saisie immédiate.
    5: Qui passe par des intermédiaires logiques, à l'opposé d'« intuitif » ; plus large que « déductif », il vaut pour toute pensée articulée en étapes.
    6: Chez Kant, qualifie l'entendement humain, qui ne connaît que par concepts et doit recevoir ses objets de l'intuition sensible.
    7: Qui court d'une idée à l'autre, comme la raison humaine selon les scolastiques ; avec la linguistique et Foucault, il devient aussi l'adjectif de « discours ».
  childExample: Au lieu de deviner d'un coup, suis un chemin discursif, une idée après l'autre.
  example: Au savoir intuitif, immédiat, le philosophe oppose le savoir discursif.
  otherSenses:
    - { minLevel: 6, text: "En linguistique et en sciences sociales, relatif au discours." }
  plainEtymology: Vient d'un verbe latin qui veut dire « courir çà et là ».
  etymology: Du latin médiéval discursivus, de discursus, « course en divers sens », puis « raisonnement ».
  etymons: [{ dictId: latin, headword: discursivus, meaning: qui raisonne }, { dictId: latin, headword: discursus, meaning: course en divers sens }]
  synonyms: [raisonné, rationnel, logique]
  family: [discours, discourir, discursivité]
- headword: dissiper
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire disparaître peu à peu, comme le soleil chasse le brouillard.
    2: Faire disparaître en dispersant.
    3: Faire cesser, en les dispersant, une brume, une fumée ou une inquiétude.
    4: Chasser ce qui trouble la vue ou l'esprit, de manière à ramener la clarté.
    5: Anéantir en dispersant des vapeurs ou, au figuré, des doutes. Ce qu'on « disperse » subsiste ailleurs ; ce qu'on dissipe ne laisse rien.
    6: En physique, disperser de l'énergie en la convertissant irréversiblement en chaleur, par frottement ou par effet Joule.
    7: Disperser jusqu'à faire disparaître ; les auteurs spirituels l'ont dit de l'âme répandue au-dehors, contraire du recueillement, d'où l'élève « dissipé » de la langue scolaire.
  childExample: Le soleil va bientôt dissiper le brouillard.
  example: Une franche explication a suffi à dissiper le malentendu.
  otherSenses:
    - { minLevel: 3, text: "Détourner un camarade de son travail, le rendre inattentif." }
    - { minLevel: 5, text: "Dépenser follement une fortune." }
  plainEtymology: Vient d'un verbe latin qui veut dire « éparpiller ».
  etymology: Du latin dissipare, « disperser, détruire ».
  etymons: [{ dictId: latin, headword: dissipare, meaning: disperser }]
  synonyms: [chasser, disperser]
  family: [dissipation, dissipé, dissipateur]
- headword: dissuader
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Décider quelqu'un à ne pas faire une chose, comme sauter d'un mur trop haut.
    2: Convaincre quelqu'un de renoncer à son idée.
    3: Amener une personne à abandonner un projet.
    4: Détourner d'agir par des raisons ou par la perspective d'un risque.
    5: Obtenir de quelqu'un qu'il renonce. « Déconseiller » ne préjuge pas du succès, et « empêcher » ôte le choix, que dissuader laisse intact.
    6: En stratégie, détourner un adversaire d'attaquer par la menace crédible de dommages supérieurs au gain qu'il espère.
    7: Détourner d'un dessein. C'était, avec le conseil, l'un des deux offices de l'éloquence délibérative ; l'âge nucléaire a fait passer le verbe de la parole à la menace.
  childExample: J'essaie de dissuader mon frère de sauter de ce mur trop haut.
  example: Le montant de l'amende devrait dissuader les fraudeurs de recommencer.
  plainEtymology: Vient d'un verbe latin qui veut dire « déconseiller ».
  etymology: Du latin dissuadere, « déconseiller », de suadere, « conseiller ».
  etymons: [{ dictId: latin, headword: dissuadere, meaning: déconseiller }]
  synonyms: [détourner, décourager]
  family: [dissuasion, dissuasif, persuader]
- headword: distinguer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Voir la différence entre deux choses qui se ressemblent, comme des jumeaux.
    2: Reconnaître une personne ou une chose sans la confondre avec une autre.
    3: Percevoir ou établir ce qui rend deux êtres ou deux idées différents.
    4: Marquer une différence que l'on risquait de négliger, afin de penser plus juste.
    5: Reconnaître comme autre ; par extension, mettre au-dessus des autres. L'opération est mentale, et l'on peut distinguer ce qu'on ne saurait « séparer ».
    6: Dans la dispute scolastique, séparer les sens d'une proposition afin de l'accorder dans l'un et de la nier dans l'autre.
    7: Marquer une différence. À l'âge classique, celle-ci devient supériorité, d'où l'homme « distingué » et la logique sociale que Bourdieu analysera dans les goûts.
  childExample: Ces jumeaux se ressemblent tant que je n'arrive pas à les distinguer.
  example: Certains daltoniens peinent à distinguer le rouge du vert.
  otherSenses:
    - { minLevel: 2, text: "Arriver à voir ou à entendre quelque chose." }
    - { minLevel: 3, text: "À la forme pronominale, se faire remarquer par ses qualités." }
  plainEtymology: Vient d'un verbe latin qui veut dire « séparer par une marque ».
  etymology: Du latin distinguere, « séparer, différencier ».
  etymons: [{ dictId: latin, headword: distinguere, meaning: différencier }]
  synonyms: [différencier, discerner, reconnaître]
  family: [distinct, distinction, distinctif, distingué]
- headword: distrait
  partOfSpeech: adjective
  minLevel: 2
  forms: [distraite]
  levels:
    1: Qui pense à autre chose, au point de partir à l'école en chaussons.
    2: Qui ne fait pas attention parce qu'il a l'esprit ailleurs.
    3: Dont l'attention est détournée de ce qu'il fait ou de ce qu'on lui dit.
    4: Absent à ce qui l'entoure, par rêverie ou par préoccupation ; le défaut prête à sourire.
    5: Occupé d'autre chose que du présent ; d'un regard, peu attentif. L'« étourdi » ne réfléchit pas assez, tandis que le distrait réfléchit ailleurs.
    6: En psychologie cognitive, se dit d'un sujet dont l'attention est captée par un stimulus ou une pensée étrangers à la tâche en cours.
    7: Proprement « tiré en divers sens », le mot désigne l'inattentif, type comique fixé par le Ménalque de La Bruyère et où Bergson trouve une source du rire.
  childExample: Toujours dans la lune, papa est si distrait qu'il a rangé ses clés dans le frigo.
  example: L'esprit ailleurs, il feuilletait le journal d'un œil distrait.
  plainEtymology: Vient d'un verbe latin qui veut dire « tirer de plusieurs côtés ».
  etymology: Participe passé de distraire, du latin distrahere, « tirer en divers sens ».
  etymons: [{ dictId: latin, headword: distrahere, meaning: tirer en divers sens }]
  synonyms: [inattentif, étourdi, rêveur]
  family: [distraire, distraction, distraitement]
- headword: dithyrambique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Plein d'énormes compliments, comme « c'est le plus beau dessin du monde ! ».
    2: Qui fait des compliments très enthousiastes.
    3: Qui loue avec un enthousiasme extrême.
    4: Élogieux jusqu'à l'excès, au point d'éveiller parfois la méfiance.
    5: Qui célèbre avec emphase. Il renchérit sur « élogieux » sans impliquer, comme « flatteur », un calcul intéressé.
    6: Exalté dans la louange ; en histoire littéraire, relatif au chant choral en l'honneur de Dionysos, dont Aristote fait naître la tragédie.
    7: D'abord propre à un hymne dionysiaque réputé pour son style enflé, l'adjectif n'a gardé de ce genre que l'outrance, appliquée à l'éloge.
  childExample: Papi est dithyrambique, il dit que mon dessin est le plus beau du monde.
  example: Dans un article dithyrambique, le critique crie au chef-d'œuvre à chaque ligne.
  plainEtymology: Vient du nom d'un chant grec très enthousiaste en l'honneur du dieu Dionysos.
  etymology: Du latin dithyrambicus, qui remonte au grec διθύραμβος, « hymne à Dionysos ».
  etymons: [{ dictId: latin, headword: dithyrambicus, meaning: du dithyrambe }, { dictId: greek, headword: διθύραμβος, meaning: hymne à Dionysos }]
  synonyms: [élogieux, laudatif, louangeur]
  childSynonyms: [enthousiaste]
  family: [dithyrambe]
- headword: diviser
  partOfSpeech: verb
  minLevel: 2
  emoji: ➗
  levels:
    1: Partager en plusieurs morceaux, comme un gâteau coupé en parts.
    2: Séparer un tout en plusieurs parties.
    3: Partager un ensemble ou une quantité en parties, égales ou non.
    4: Décomposer un tout, pour mieux l'organiser ou au risque de l'affaiblir.
    5: Séparer en parties ; au figuré, désunir. « Partager » envisage ceux qui recevront les parts, alors que diviser ne considère que l'unité rompue.
    6: En arithmétique, chercher combien de fois un nombre en contient un autre ; se dit aussi d'un entier dont un second est multiple.
    7: Séparer en parties. Descartes en fait le deuxième précepte de sa méthode, appliqué aux difficultés ; les atomistes niaient qu'on pût le faire à l'infini pour la matière.
  childExample: La maîtresse va diviser la classe en quatre groupes.
  example: Le propriétaire compte diviser son terrain en trois lots.
  otherSenses:
    - { minLevel: 2, text: "Calculer combien de fois un nombre est contenu dans un autre." }
    - { minLevel: 3, text: "Mettre des personnes en désaccord." }
  plainEtymology: Vient d'un verbe latin qui veut dire « partager ».
  etymology: Formé d'après divisus, participe du latin dividere, « partager ».
  etymons: [{ dictId: latin, headword: dividere, meaning: partager }]
  synonyms: [partager, fractionner, séparer]
  family: [division, diviseur, divisible]
- headword: divulguer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Raconter un secret à tout le monde.
    2: Faire connaître à beaucoup de gens ce qui devait rester caché.
    3: Rendre publique une information confidentielle.
    4: Répandre, souvent sans en avoir le droit, ce que peu de gens savaient.
    5: Porter un secret à la connaissance du public. Le verbe ajoute à « publier » l'idée d'indiscrétion, et à « révéler » celle de large diffusion.
    6: En propriété littéraire, communiquer pour la première fois une œuvre au public, décision que le droit moral réserve à l'auteur.
    7: Rendre public, proprement répandre dans la foule ; de la même racine, « vulgariser » a pris la part honorable, laissant à ce verbe la trahison du secret.
  childExample: Ton mot de passe est secret, il ne faut pas le divulguer.
  example: Il a été licencié pour avoir tenté de divulguer des documents confidentiels à la presse.
  plainEtymology: Vient d'un verbe latin qui veut dire « répandre dans la foule ».
  etymology: Du latin divulgare, « rendre public », de vulgus, « foule ».
  etymons: [{ dictId: latin, headword: divulgare, meaning: rendre public }, { dictId: latin, headword: vulgus, meaning: foule }]
  synonyms: [ébruiter, révéler, dévoiler]
  family: [divulgation, divulgateur, vulgariser]
- headword: docile
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui obéit facilement, comme un poney qui se laisse guider.
    2: Qui fait ce qu'on lui demande sans résister.
    3: Qui se laisse aisément conduire, instruire ou persuader.
    4: Porté à obéir, par douceur de caractère ou par manque d'indépendance.
    5: Disposé à se laisser diriger ; d'une matière, maniable. « Obéissant » décrit une conduite et « soumis » un rapport de force ; docile, un tempérament.
    6: Chez Foucault, qualifie le corps que les disciplines de l'école, de l'armée ou de l'atelier rendent à la fois obéissant et utile.
    7: D'abord « apte à être instruit », qualité que Thomas d'Aquin rattache à la prudence, l'adjectif a glissé de l'ouverture d'esprit à l'obéissance.
  childExample: Ce poney docile obéit même aux plus petits cavaliers.
  example: Le président voulait un ministre docile, qui ne discuterait aucun ordre.
  plainEtymology: Vient d'un mot latin qui veut dire « qui apprend facilement ».
  etymology: Du latin docilis, « qui apprend aisément », de docere, « enseigner ».
  etymons: [{ dictId: latin, headword: docilis, meaning: qui apprend aisément }]
  synonyms: [obéissant, soumis, discipliné]
  family: [docilité, docilement, indocile]
- headword: doctrine
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Toutes les idées qu'un maître enseigne et que ses élèves suivent.
    2: Ensemble des idées défendues par une religion, un parti ou un penseur.
    3: Ensemble cohérent de principes, présentés comme vrais et destinés à guider l'action.
    4: Système d'idées enseigné par une école, qui réclame l'adhésion et risque de se figer.
    5: Corps de thèses professées. La « théorie » cherche à expliquer ce qui est ; la doctrine dit aussi ce qu'il faut croire ou faire.
    6: Ensemble de thèses faisant autorité ; en droit, opinions publiées par les juristes, qui éclairent la loi et la jurisprudence sans lier le juge.
    7: Le mot a signifié enseignement et savoir acquis, sens encore classique, avant de ne plus désigner que le système de thèses propre à une école.
  childExample: Le vieux sage enseigne sa doctrine à des disciples qui suivent toutes ses idées.
  example: La doctrine stoïcienne enseigne à accepter ce qui ne dépend pas de nous.
  plainEtymology: Vient d'un mot latin qui veut dire « enseignement ».
  etymology: Du latin doctrina, « enseignement, science », de docere, « enseigner ».
  etymons: [{ dictId: latin, headword: doctrina, meaning: enseignement }]
  synonyms: [système, théorie, enseignement]
  family: [doctrinal, doctrinaire, endoctriner]
- headword: dogmatique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui dit toujours « c'est comme ça ! » et refuse d'en discuter.
    2: Qui est sûr d'avoir raison et n'accepte pas la discussion.
    3: Qui présente ses opinions comme des vérités indiscutables.
    4: Attaché à ses principes au point de rester sourd aux objections et aux faits.
    5: Qui affirme sans admettre l'examen. « Péremptoire » ne qualifie qu'un ton ; dogmatique suppose derrière ce ton un système de certitudes.
    6: Chez Kant, qualifie la raison qui affirme sans avoir examiné son propre pouvoir, sommeil dont il dit avoir été tiré par Hume.
    7: Les sceptiques nommaient ainsi tout philosophe soutenant des thèses ; passé par la théologie, l'adjectif en est venu à blâmer la certitude fermée à la critique.
  childExample: « C'est ainsi, on ne discute pas ! » répète mon oncle d'un ton dogmatique.
  example: Trop dogmatique pour réviser sa doctrine, il préférait nier les faits.
  otherSenses:
    - { minLevel: 5, text: "Relatif aux vérités de foi d'une religion." }
  plainEtymology: Vient d'un mot grec qui veut dire « opinion » et qui a donné « dogme ».
  etymology: Par le latin, du grec δογματικός, « qui concerne une doctrine », de δόγμα, « opinion ».
  etymons: [{ dictId: greek, headword: δογματικός, meaning: doctrinal }, { dictId: greek, headword: δόγμα, meaning: opinion }]
  synonyms: [doctrinaire, péremptoire, catégorique]
  family: [dogme, dogmatisme, dogmatiser]
- headword: dogme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Idée que tous les membres d'une religion doivent tenir pour vraie.
    2: Croyance très importante, qu'un groupe ne remet pas en question.
    3: Point de doctrine établi comme une vérité fondamentale et incontestable.
    4: Vérité fixée par une autorité ; hors de la religion, le mot dénonce une idée soustraite à la critique.
    5: Article de foi ; par extension, principe intouchable. Le « postulat » est admis par convention et reste révisable, tandis que le dogme oblige à croire.
    6: En théologie catholique, vérité tenue pour révélée et définie comme telle par le magistère, dont le refus obstiné constitue l'hérésie.
    7: En grec, ce qui paraît bon, d'où l'opinion d'une école et le décret d'une assemblée ; les conciles unissent ces deux valeurs dans la vérité qu'il faut croire.
  childExample: Dans une religion, un dogme est une idée que tous les fidèles doivent croire.
  example: Le dogme de l'infaillibilité pontificale fut proclamé en 1870.
  plainEtymology: Vient d'un mot grec qui veut dire « opinion, décision ».
  etymology: Du latin dogma, emprunté au grec δόγμα, « opinion, décret ».
  etymons: [{ dictId: latin, headword: dogma, meaning: doctrine }, { dictId: greek, headword: δόγμα, meaning: opinion }]
  synonyms: [article de foi, credo]
  childSynonyms: [croyance]
  family: [dogmatique, dogmatisme]
- headword: douceur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qu'on sent en caressant un chaton ou une peluche.
    2: Qualité de ce qui est agréable à toucher, à goûter ou à entendre.
    3: Caractère de ce qui procure aux sens une impression agréable, sans rien de rude.
    4: Agrément discret de ce qui ne heurte pas, associé à la paix et à la tendresse.
    5: Absence de rudesse dans les choses ou les manières. Chez une personne, elle est une force retenue, ce qui la sépare de la « mollesse ».
    6: Qualité de ce qui ne blesse pas ; dans l'éthique d'Aristote, juste milieu en matière de colère, entre l'irascibilité et l'indifférence.
    7: D'abord saveur opposée à l'amertume, le mot s'est étendu à toute sensation agréable, puis aux mœurs, que Montesquieu voit s'adoucir partout où il y a du commerce.
  childExample: J'aime la douceur des poils de mon lapin quand je le caresse.
  example: Cette laine a sous les doigts la douceur de la soie.
  otherSenses:
    - { minLevel: 2, text: "Manière calme et gentille de parler ou d'agir." }
    - { minLevel: 2, text: "Température agréable, ni chaude ni froide." }
    - { minLevel: 3, text: "Friandise, surtout au pluriel." }
  plainEtymology: Vient d'un mot latin qui veut dire « goût sucré ».
  etymology: Du bas latin dulcor, « saveur douce », de dulcis, refait d'après doux.
  etymons: [{ dictId: latin, headword: dulcor, meaning: saveur douce }, { dictId: latin, headword: dulcis, meaning: doux }]
  synonyms: [suavité, velouté, délicatesse]
  family: [doux, doucement, adoucir]
- headword: doxa
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce que presque tout le monde croit et répète sans l'avoir vérifié.
    2: Ensemble des idées toutes faites d'une époque.
    3: Ensemble des opinions admises sans discussion dans une société ou un milieu.
    4: Opinion dominante, qui passe pour du bon sens et que l'on nomme surtout pour s'en démarquer.
    5: Fonds d'opinions tenues pour évidentes. Diffuse et anonyme, elle n'a pas besoin, comme le « dogme », d'être proclamée par une autorité.
    6: Chez Bourdieu, adhésion tacite à l'ordre social perçu comme allant de soi, en deçà du débat entre orthodoxie et hétérodoxie.
    7: Opinion, que Platon situe entre la science et l'ignorance ; Barthes reprend le mot grec pour le discours majoritaire, qui fait passer l'historique pour naturel.
  childExample: Selon la doxa, le poisson rouge n'a pas de mémoire, mais tout le monde se trompe.
  example: Cet économiste pense à rebours de la doxa, cette opinion commune que nul n'interroge.
  plainEtymology: C'est un mot grec qui veut dire « opinion ».
  etymology: Emprunt au grec δόξα, « opinion, réputation ».
  etymons: [{ dictId: greek, headword: δόξα, meaning: opinion }]
  synonyms: [opinion, sens commun, idées reçues]
  family: [paradoxe, orthodoxe, hétérodoxe]
- headword: dramaturge
  partOfSpeech: noun
  gender: both
  minLevel: 5
  emoji: 🎭
  levels:
    1: Personne qui écrit des histoires à jouer sur une scène, comme Molière.
    2: Personne qui écrit des pièces de théâtre.
    3: Auteur d'œuvres destinées à la scène, comiques ou tragiques.
    4: Écrivain qui construit une action pour des acteurs et ne parle qu'à travers ses personnages.
    5: Auteur de théâtre, quel que soit le genre. Il compose le texte, dont le « metteur en scène » règle la représentation.
    6: Auteur de pièces ; dans la pratique héritée de Lessing et de Brecht, aussi le conseiller qui analyse le texte auprès du metteur en scène.
    7: Littéralement « fabricant d'action », le nom désigne l'auteur de théâtre, que l'âge classique appelait « poète » ; l'allemand distingue ce Dramatiker du Dramaturg, conseiller littéraire.
  childExample: Molière est un dramaturge, il a écrit une trentaine de pièces de théâtre.
  example: Le dramaturge a récrit le dernier acte de sa pièce pendant les répétitions.
  plainEtymology: Vient de mots grecs qui veulent dire « celui qui fabrique des pièces de théâtre ».
  etymology: Du grec δραματουργός, de δρᾶμα, « action, pièce », et ἔργον, « ouvrage ».
  etymons: [{ dictId: greek, headword: δραματουργός, meaning: auteur dramatique }, { dictId: greek, headword: δρᾶμα, meaning: action }]
  synonyms: [auteur dramatique]
  family: [drame, dramaturgie, dramatique]
- headword: drame
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Chose très grave et très triste, comme un terrible accident.
    2: Événement grave qui cause un grand malheur.
    3: Événement violent ou douloureux qui bouleverse des vies.
    4: Malheur qui frappe par son intensité ; par exagération, incident auquel on donne trop d'importance.
    5: Événement terrible, ainsi nommé d'après le théâtre. Il paraît accidentel et évitable, alors que la « tragédie » semble obéir à une fatalité.
    6: Action grave et pathétique ; en histoire littéraire, genre qui la représente, bourgeois avec Diderot, puis mêlant le sublime et le grotesque avec Hugo.
    7: En grec, toute action jouée sur scène ; restreint à un genre sérieux au XVIIIe siècle, le mot a ensuite quitté le théâtre pour nommer les malheurs réels.
  childExample: Le camion a freiné juste à temps, on a évité un drame.
  example: La sortie en mer a tourné au drame lorsque le voilier a chaviré.
  otherSenses:
    - { minLevel: 3, text: "Pièce de théâtre ou film au sujet grave et émouvant." }
  plainEtymology: Vient d'un mot grec qui veut dire « action », puis « pièce de théâtre ».
  etymology: Du bas latin drama, emprunté au grec δρᾶμα, « action, pièce de théâtre ».
  etymons: [{ dictId: latin, headword: drama, meaning: pièce de théâtre }, { dictId: greek, headword: δρᾶμα, meaning: action }]
  synonyms: [tragédie, catastrophe, malheur]
  family: [dramatique, dramatiser, dramaturge, mélodrame]
- headword: dualisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée que nous sommes faits de deux choses très différentes, un corps et un esprit.
    2: Façon de penser qui explique tout par deux éléments opposés.
    3: Doctrine qui admet deux principes distincts, comme l'esprit et la matière.
    4: Conception qui sépare le réel en deux ordres, en plaçant souvent l'un au-dessus de l'autre.
    5: Système posant deux principes irréductibles, à l'opposé du « monisme ». C'est une thèse, tandis que la « dualité » est le simple fait d'être double.
    6: En philosophie de l'esprit, thèse selon laquelle le mental ne se réduit pas au physique, qu'il s'agisse de substances, comme chez Descartes, ou de propriétés.
    7: Doctrine des deux principes. Thomas Hyde forge le terme en 1700 pour la religion des anciens Perses ; Wolff le transporte à la distinction de l'âme et du corps.
  childExample: Penser que le corps et l'esprit sont deux choses séparées s'appelle le dualisme.
  example: Le dualisme cartésien distingue la substance pensante de la substance étendue.
  plainEtymology: Vient du mot latin qui veut dire « deux ».
  etymology: Formation savante sur le latin dualis, « de deux », de duo, « deux ».
  etymons: [{ dictId: latin, headword: dualis, meaning: de deux }, { dictId: latin, headword: duo, meaning: deux }]
  family: [dualiste, dualité, duo]
- headword: dune
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🏜️
  levels:
    1: Colline de sable, au bord de la mer ou dans le désert.
    2: Butte de sable formée par le vent.
    3: Relief de sable accumulé par le vent sur un littoral ou dans un désert.
    4: Colline sableuse et mouvante, qui protège les côtes lorsque la végétation la retient.
    5: Amas de sable édifié par le vent, vif ou fixé. C'est une forme isolée, tandis que l'« erg » en est un vaste champ.
    6: En géomorphologie, accumulation éolienne dont la forme dépend du régime des vents, en croissant sous un vent constant, en étoile sous des vents multiples.
    7: Colline de sable. Venu des côtes de la mer du Nord, où il se lit dans le nom de Dunkerque, le mot s'est ensuite étendu aux déserts.
  childExample: Nous grimpons sur la dune de sable pour voir la mer.
  example: Poussée par le vent, la dune du Pilat avance chaque année sur la forêt.
  plainEtymology: Vient d'un mot néerlandais qui veut dire « colline de sable ».
  etymology: Du moyen néerlandais dune, « colline de sable », aujourd'hui duin.
  synonyms: [butte, monticule]
  family: [dunaire, dunette]
- headword: duper
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Tromper quelqu'un par une ruse, comme le renard trompe le corbeau.
    2: Faire croire une chose fausse à quelqu'un pour en profiter.
    3: Tromper une personne en abusant de sa confiance ou de sa naïveté.
    4: Tromper habilement quelqu'un, qui en sort à la fois lésé et ridicule.
    5: Prendre au piège d'une apparence. On peut « tromper » sans le vouloir ; duper exige un dessein et la crédulité de la victime.
    6: Tromper par ruse ; c'est le ressort de la farce médiévale, où le trompeur finit trompé, comme Pathelin par le berger.
    7: Tromper un naïf. Le verbe vient du jargon des tricheurs, qui donnaient à leur victime le nom de la huppe, selon l'image qu'on retrouve dans « pigeon ».
  childExample: Le renard flatte le corbeau pour le duper et lui prendre son fromage.
  example: Le faussaire a réussi à duper les meilleurs experts.
  plainEtymology: Vient d'un ancien nom de la huppe, un oiseau auquel on trouvait l'air sot.
  etymology: Dérivé de dupe, ancienne forme régionale de huppe, oiseau réputé niais.
  synonyms: [tromper, berner, leurrer]
  family: [dupe, duperie]
- headword: duplicité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Défaut de celui qui fait le gentil devant toi et te trahit dans ton dos.
    2: Attitude d'une personne qui joue un double jeu.
    3: Caractère de celui qui affiche des intentions contraires à celles qu'il a.
    4: Fausseté calculée, qui consiste à tenir deux langages selon l'interlocuteur.
    5: Conduite à double face. L'« hypocrisie » feint la vertu pour être estimée ; la duplicité feint la loyauté pour mieux manœuvrer.
    6: En théologie morale, écart voulu entre l'intention et ce qu'on en montre ; Thomas d'Aquin lui oppose la simplicité, qu'il rattache à la véracité.
    7: D'abord simple fait d'être double, sens que Pascal applique encore à la nature de l'homme, le mot ne désigne plus que la fausseté du double jeu.
  childExample: Il dit être mon ami et me trahit dans mon dos, quelle duplicité !
  example: Sa duplicité éclata quand on apprit qu'il avait promis son soutien aux deux camps.
  plainEtymology: Vient d'un mot latin qui veut dire « double ».
  etymology: Du bas latin duplicitas, « état de ce qui est double », de duplex, « double ».
  etymons: [{ dictId: latin, headword: duplicitas, meaning: caractère double }, { dictId: latin, headword: duplex, meaning: double }]
  synonyms: [fausseté, hypocrisie, fourberie]
  family: [double, dupliquer, duplex]
- headword: durable
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui reste longtemps, comme une amitié qu'on garde toute la vie.
    2: Qui va continuer pendant longtemps.
    3: Qui est de nature à se maintenir dans le temps.
    4: Assez solidement établi pour résister au temps, sans prétendre à l'éternité.
    5: Capable de subsister longtemps. Il énonce une aptitude, là où « permanent » constate une absence d'interruption.
    6: En économie, qualifie un bien qui sert longtemps sans être détruit par le premier usage, tel un meuble ou une automobile.
    7: Apte à durer. En traduisant l'anglais sustainable après le rapport Brundtland de 1987, l'adjectif en est venu à qualifier ce qui ménage les générations futures.
  childExample: Leur amitié est durable, elle tient depuis cinquante ans.
  example: Les négociateurs veulent une paix durable, et non une simple trêve.
  otherSenses:
    - { minLevel: 3, text: "Qui répond aux besoins d'aujourd'hui sans épuiser les ressources de demain." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui peut durer ».
  etymology: Du latin durabilis, de durare, « durer ».
  etymons: [{ dictId: latin, headword: durabilis, meaning: qui peut durer }]
  synonyms: [stable, pérenne, persistant]
  childSynonyms: [solide]
  family: [durer, durée, durablement, durabilité]
- headword: dynastie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 👑
  levels:
    1: Famille de rois et de reines qui se passent la couronne.
    2: Suite de rois qui appartiennent à la même famille.
    3: Succession de souverains issus d'une même lignée.
    4: Lignée régnante, qui tire sa légitimité de l'hérédité et donne souvent son nom à une époque.
    5: Suite de souverains de même sang ; par extension, famille illustre dans un métier. Elle ajoute à « lignée » la transmission d'un pouvoir.
    6: Série de souverains servant d'unité chronologique ; en égyptologie, le découpage hérité de Manéthon en compte une trentaine, qui ne sont pas toutes des familles.
    7: En grec, domination, et chez Aristote oligarchie héréditaire affranchie des lois ; le français n'a retenu que la succession familiale des souverains.
  childExample: Hugues Capet est le premier roi de la dynastie des Capétiens.
  example: La dynastie des Ming régna sur la Chine pendant près de trois siècles.
  otherSenses:
    - { minLevel: 4, text: "Famille dont plusieurs générations se sont illustrées dans la même activité." }
  plainEtymology: Vient d'un mot grec qui veut dire « pouvoir ».
  etymology: Du grec δυναστεία, « domination », de la famille de δύναμις, « puissance ».
  etymons: [{ dictId: greek, headword: δυναστεία, meaning: domination }]
  synonyms: [lignée, maison, famille]
  family: [dynastique, dynaste]
- headword: dystopie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Histoire qui invente un monde effrayant, où personne n'est libre.
    2: Récit qui imagine une société où il serait terrible de vivre.
    3: Fiction décrivant une société, souvent future, organisée de façon oppressive.
    4: Récit d'anticipation qui pousse au pire une tendance du présent pour servir d'avertissement.
    5: Fiction d'une société cauchemardesque, et cette société même. Le récit « postapocalyptique » montre l'effondrement de l'ordre ; elle en montre l'excès.
    6: En études littéraires, genre qui peint un ordre oppressif par les yeux d'un dissident, illustré par Zamiatine, Huxley et Orwell.
    7: Société imaginaire du pire. Le mot, employé par John Stuart Mill en 1868, suppose qu'on entende dans « utopie » le bon lieu plutôt que le non-lieu.
  childExample: Ce roman est une dystopie, il imagine un futur où rire est interdit.
  example: Avec 1984, Orwell a écrit la plus célèbre dystopie du XXe siècle.
  plainEtymology: Vient de mots grecs qui veulent dire « mauvais lieu ».
  etymology: De l'anglais dystopia, formé d'après utopia avec le préfixe grec δυσ-, « mauvais », et τόπος, « lieu ».
  etymons: [{ dictId: greek, headword: τόπος, meaning: lieu }]
  synonyms: [contre-utopie, anti-utopie]
  family: [dystopique, utopie]
- headword: ébaucher
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Commencer un dessin en traçant seulement les grandes formes.
    2: Commencer un travail sans s'occuper encore des détails.
    3: Donner à un ouvrage ou à un projet sa première forme.
    4: Indiquer les grandes lignes d'une œuvre, de sorte qu'on devine ce qu'elle sera.
    5: Donner une première forme ; au figuré, amorcer un geste. En art, on « esquisse » à part, mais on ébauche sur le support définitif.
    6: En sculpture et en usinage, dégrossir la matière pour approcher la forme voulue, avant les opérations de finition.
    7: Donner la première façon, d'abord à une pièce de bois ; passé des charpentiers aux artistes, le verbe nomme un inachèvement que les modernes ont appris à goûter.
  childExample: Le peintre commence par ébaucher le portrait à grands traits.
  example: En une heure, nous n'avons pu qu'ébaucher les grandes lignes du projet.
  otherSenses:
    - { minLevel: 4, text: "Commencer un geste ou un sourire sans l'achever." }
  plainEtymology: Vient d'un vieux mot qui voulait dire « poutre » ; c'était commencer à tailler le bois.
  etymology: Formé sur l'ancien français bauch, « poutre », d'origine germanique.
  synonyms: [esquisser, amorcer, dégrossir]
  childSynonyms: [commencer]
  family: [ébauche, ébauchoir]
- headword: éblouir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Briller si fort qu'on doit fermer les yeux, comme le soleil sur la neige.
    2: Gêner la vue par une lumière trop forte.
    3: Troubler momentanément la vision par un éclat insoutenable.
    4: Frapper d'un éclat si vif que l'on ne distingue plus rien, ni par les yeux ni par le jugement.
    5: Troubler la vue par excès de lumière ; au figuré, émerveiller ou abuser. L'effet est passager, alors qu'« aveugler » peut être définitif.
    6: En éclairagisme, soumettre l'œil à une luminance très supérieure à celle à laquelle il est adapté, d'où une gêne ou une perte de contraste.
    7: Priver de vue par trop de clarté, paradoxe qu'éprouve le prisonnier sorti de la caverne de Platon ; les classiques y entendaient surtout la séduction trompeuse.
  childExample: Baisse ta lampe, tu vas m'éblouir !
  example: Passez en feux de croisement pour ne pas éblouir les autres conducteurs.
  otherSenses:
    - { minLevel: 3, text: "Remplir d'admiration par sa beauté ou son talent." }
  plainEtymology: Vient sans doute d'un très vieux mot qui voulait dire « faible », car la vue faiblit.
  etymology: De l'ancien français esbloir, probablement formé sur un radical germanique signifiant « faible ».
  synonyms: [aveugler]
  family: [éblouissant, éblouissement]
- headword: écho
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ta voix qui revient vers toi quand tu cries dans la montagne.
    2: Son que l'on entend une deuxième fois parce qu'un obstacle le renvoie.
    3: Répétition d'un son due à sa réflexion sur une paroi.
    4: Retour affaibli et différé d'un son, image de tout ce qui répète ou prolonge.
    5: Son réfléchi ; au figuré, réponse ou retentissement. Il se détache du son initial, alors que la « réverbération » le prolonge sans coupure.
    6: En physique, onde réfléchie reçue avec un retard mesurable, dont le radar, le sonar et l'imagerie médicale déduisent la distance d'un obstacle.
    7: Son renvoyé, que le mythe personnifie en une nymphe ; chez Ovide, condamnée à répéter les derniers mots d'autrui et dédaignée par Narcisse, elle se réduit à une voix.
  childExample: Je crie « ohé ! » dans la montagne, et l'écho me répond.
  example: La falaise nous renvoyait l'écho de nos appels.
  otherSenses:
    - { minLevel: 3, text: "Nouvelle ou propos que quelqu'un rapporte." }
    - { minLevel: 4, text: "Accueil ou réaction que suscite une idée." }
  plainEtymology: Vient d'un mot grec qui veut dire « son renvoyé » ; c'était aussi le nom d'une nymphe.
  etymology: Du latin echo, emprunté au grec ἠχώ, « son répercuté ».
  etymons: [{ dictId: latin, headword: echo, meaning: son répercuté }, { dictId: greek, headword: ἠχώ, meaning: son répercuté }]
  synonyms: [répercussion, résonance]
  family: [échographie, écholocation, échotier]
- headword: éclatant
  partOfSpeech: adjective
  minLevel: 3
  forms: [éclatante]
  levels:
    1: Qui brille beaucoup, comme la neige au soleil.
    2: Dont la lumière ou la couleur est très vive.
    3: Qui frappe la vue par son intensité et sa luminosité.
    4: D'une vivacité qui s'impose à tous les regards et évoque la santé ou le triomphe.
    5: Très vif à l'œil ou à l'oreille ; au figuré, manifeste. Il dépasse « brillant » sans aller jusqu'à la gêne que suppose « éblouissant ».
    6: Dans le vocabulaire des peintres, se dit d'une couleur à la fois lumineuse et saturée, effet que renforce le voisinage de sa complémentaire.
    7: Qui brille vivement. Le verbe dont il vient est passé de la rupture au bruit, puis à la lumière ; la langue classique en fit l'épithète de la gloire.
  childExample: Au soleil, la neige est d'un blanc éclatant.
  example: Le rouge éclatant des coquelicots tranchait sur les blés.
  otherSenses:
    - { minLevel: 3, text: "Remarquable et évident pour tous, en parlant d'un succès ou d'une preuve." }
    - { minLevel: 3, text: "Fort et clair, en parlant d'un son ou d'un rire." }
  plainEtymology: Vient du verbe « éclater », qui a aussi voulu dire « briller ».
  etymology: Participe présent d'éclater, probablement d'origine francique.
  synonyms: [brillant, resplendissant, vif]
  family: [éclat, éclater]
- headword: éclectique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui aime des choses très différentes, comme le rap, l'opéra et le jazz.
    2: Qui a des goûts très variés.
    3: Qui choisit ce qui lui plaît dans des genres divers, sans en exclure aucun.
    4: Ouvert à tous les styles, par largeur d'esprit ou, selon ses critiques, par manque de conviction.
    5: Qui emprunte à des sources diverses. L'adjectif suppose un choix, ce qui le sépare d'« hétéroclite », dit d'un assemblage sans cohérence.
    6: En histoire de l'architecture, qualifie le courant du XIXe siècle qui combine des styles de plusieurs époques, comme à l'Opéra de Charles Garnier.
    7: D'abord dit du philosophe qui prend le meilleur de chaque école, attitude louée par Diderot et systématisée par Victor Cousin, il a glissé du choix à la variété.
  childExample: Rap, opéra, jazz, ma sœur écoute de tout, elle est très éclectique.
  example: Lecteur éclectique, il passe du manga à la métaphysique.
  plainEtymology: Vient d'un verbe grec qui veut dire « choisir ».
  etymology: Du grec ἐκλεκτικός, « qui choisit », de ἐκλέγω, « choisir ».
  etymons: [{ dictId: greek, headword: ἐκλεκτικός, meaning: qui choisit }, { dictId: greek, headword: ἐκλέγω, meaning: choisir }]
  synonyms: [varié, diversifié]
  family: [éclectisme]
- headword: éclipse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Moment où la Lune passe devant le Soleil et le cache en plein jour.
    2: Moment où le Soleil est caché par la Lune, ou la Lune par l'ombre de la Terre.
    3: Disparition passagère d'un astre, masqué par un autre ou plongé dans son ombre.
    4: Obscurcissement total ou partiel d'un astre, longtemps reçu comme un présage.
    5: Occultation temporaire d'un astre ; au figuré, effacement d'une renommée. Elle promet un retour, contrairement au « déclin ».
    6: En astronomie, obscurcissement du Soleil ou de la Lune, qui survient quand la nouvelle ou la pleine lune a lieu près d'un nœud de l'orbite lunaire.
    7: Disparition d'un astre, que le grec nomme comme une défection ; Aristote en fait le modèle de la définition par la cause, l'interposition de la Terre.
  childExample: Pendant l'éclipse, la Lune a caché le Soleil en plein midi.
  example: Il faut des lunettes spéciales pour observer une éclipse de Soleil.
  otherSenses:
    - { minLevel: 4, text: "Période pendant laquelle une personne ou une chose cesse de faire parler d'elle." }
  plainEtymology: Vient d'un mot grec qui veut dire « abandon », comme si l'astre s'en allait.
  etymology: Du latin eclipsis, emprunté au grec ἔκλειψις, « abandon, disparition ».
  etymons: [{ dictId: latin, headword: eclipsis, meaning: disparition d'un astre }, { dictId: greek, headword: ἔκλειψις, meaning: abandon }]
  synonyms: [occultation, obscurcissement]
  family: [éclipser, écliptique]
- headword: éclore
  partOfSpeech: verb
  minLevel: 3
  emoji: 🐣
  levels:
    1: S'ouvrir, comme un œuf quand le poussin en sort.
    2: Sortir de l'œuf ; s'ouvrir, pour un œuf ou un bouton de fleur.
    3: S'ouvrir au terme de son développement, en parlant d'un œuf ou d'une fleur.
    4: Venir au jour après une maturation cachée, avec une idée de fraîcheur et de fragilité.
    5: Sortir de l'œuf ou du bouton ; au figuré, commencer à paraître. Il marque le premier instant, dont « s'épanouir » dit l'accomplissement.
    6: En zoologie, rompre les enveloppes de l'œuf à la fin de l'incubation, ce que l'oisillon fait grâce à une pointe du bec, le diamant.
    7: Sortir de ce qui enfermait. Doublet populaire d'« exclure », ce verbe défectif continue un emploi du latin, qui le disait déjà de la couvée.
  childExample: Les œufs vont bientôt éclore, on entend déjà les poussins.
  example: Enfouis dans le sable, les œufs de tortue mettent environ deux mois à éclore.
  otherSenses:
    - { minLevel: 4, text: "Naître, se manifester, en parlant d'un talent ou d'une idée." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire sortir ».
  etymology: Du latin excludere, « faire sortir », refait dans la langue parlée d'après claudere, « fermer ».
  etymons: [{ dictId: latin, headword: excludere, meaning: faire sortir }]
  synonyms: [naître, apparaître]
  family: [éclosion, écloserie, clore]
- headword: écologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌱
  levels:
    1: Science qui étudie comment les animaux et les plantes vivent ensemble dans la nature.
    2: Étude des liens entre les êtres vivants et leur milieu.
    3: Science des relations des organismes entre eux et avec leur environnement.
    4: Science des interdépendances du vivant, qui révèle la fragilité des milieux face aux activités humaines.
    5: Étude des rapports entre organismes et milieux. L'usage courant la confond avec l'« écologisme », engagement en faveur de la nature.
    6: Branche de la biologie qui explique la répartition et l'abondance des organismes, aux échelles de la population, de la communauté et de l'écosystème.
    7: Science des rapports de l'organisme au monde extérieur, nommée par Haeckel en 1866 ; un siècle plus tard, le mot désigne aussi un projet politique.
  childExample: En étudiant l'écologie, on comprend pourquoi les fleurs ont besoin des abeilles.
  example: Chercheuse en écologie, elle étudie les relations entre les loups et leur milieu.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des idées et des actions qui visent à protéger la nature." }
  plainEtymology: Vient de mots grecs qui veulent dire « étude de la maison », celle des êtres vivants.
  etymology: De l'allemand Ökologie, formé en 1866 sur le grec οἶκος, « maison », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: οἶκος, meaning: maison }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [écologique, écologiste, écologue, écosystème]
- headword: économie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Tout ce que les gens d'un pays fabriquent, vendent et achètent.
    2: Façon dont un pays produit et partage ses richesses.
    3: Ensemble des activités de production, d'échange et de consommation d'une société.
    4: Organisation de la production et de la répartition des richesses, confiée plus ou moins au marché ou à l'État.
    5: Système de production et d'échange, et science qui l'étudie. On la dit « réelle » pour la distinguer de la « finance », qui porte sur les capitaux.
    6: Activité de production et d'échange ; comme science, selon Lionel Robbins, étude de l'affectation de moyens rares à des fins concurrentes.
    7: Administration de la maison, qu'Aristote oppose à l'enrichissement sans limite, elle devient « politique » avec Montchrestien en 1615, puis désigne la sphère entière des richesses.
  childExample: La pêche et le tourisme font tourner l'économie de cette île.
  example: La baisse des taux d'intérêt doit relancer l'économie du pays.
  otherSenses:
    - { minLevel: 2, text: "Ce que l'on évite de dépenser ; au pluriel, argent mis de côté." }
    - { minLevel: 4, text: "Science qui étudie la production et la répartition des richesses." }
    - { minLevel: 6, text: "Organisation des parties d'un ensemble, par exemple d'un récit." }
  plainEtymology: Vient d'un mot grec qui veut dire « art de bien gérer sa maison ».
  etymology: Par le latin, du grec οἰκονομία, « gestion de la maison », de οἶκος, « maison ».
  etymons: [{ dictId: greek, headword: οἰκονομία, meaning: gestion de la maison }, { dictId: greek, headword: οἶκος, meaning: maison }]
  family: [économique, économiser, économe, économiste]
