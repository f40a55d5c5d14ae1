- headword: succinct
  partOfSpeech: adjective
  minLevel: 5
  forms: [succincte]
  levels:
    1: Dit en très peu de mots, comme un message sur une carte postale.
    2: Court et sans détails.
    3: Qui est énoncé en peu de mots et se borne à l'essentiel.
    4: Réduit aux points principaux, au risque de paraître insuffisant.
    5: Bref par le contenu et, plaisamment, peu copieux. Il omet des détails, alors qu'un texte « concis » dit tout en épargnant les mots.
    6: Ramené à l'essentiel ; le droit processuel qualifie ainsi l'exposé que le jugement doit donner des prétentions et des moyens des parties.
    7: Le latin peignait le voyageur à la tunique retroussée, libre de ses mouvements ; l'image a passé au discours court, débarrassé de ce qui traîne.
  childExample: Son récit est très succinct, il tient en deux phrases.
  example: Le temps manque, je m'en tiendrai donc à un exposé succinct, sans aucun détail.
  plainEtymology: Vient d'un mot latin qui veut dire « au vêtement retroussé », donc raccourci.
  etymology: Du latin succinctus, « retroussé, court », de succingere, « relever par une ceinture ».
  etymons: [{ dictId: latin, headword: succinctus, meaning: retroussé }, { dictId: latin, headword: succingere, meaning: retrousser }]
  synonyms: [bref, sommaire, concis, court]
  family: [succinctement]
- headword: suffixe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Petit morceau ajouté à la fin d'un mot, comme « ette » dans « maisonnette ».
    2: Élément placé à la fin d'un mot pour en former un nouveau.
    3: Élément ajouté après le radical, qui modifie le sens du mot et souvent sa classe grammaticale.
    4: Élément final de dérivation, capable d'exprimer l'action, la petitesse ou le mépris, comme « -ard » dans « chauffard ».
    5: Affixe qui suit la base. Il crée un mot nouveau, tandis que la « désinence » marque seulement le genre, le nombre ou la personne.
    6: En morphologie, morphème lié placé après une base, dont il sélectionne la catégorie ; sa productivité se mesure aux dérivés nouveaux qu'il permet.
    7: Fixé dessous, selon le latin, le terme a d'abord servi aux hébraïsants pour les pronoms accolés en fin de mot, avant que la grammaire comparée l'étende aux finales de dérivation.
  childExample: Dans « fillette », le suffixe « ette » veut dire « petite ».
  example: Placé après le radical, le suffixe « -able » change un verbe en adjectif.
  plainEtymology: Vient d'un mot latin qui veut dire « fixé dessous ».
  etymology: Du latin suffixus, participe de suffigere, « fixer par-dessous ».
  etymons: [{ dictId: latin, headword: suffigere, meaning: fixer par-dessous }]
  family: [suffixation, suffixer, préfixe, affixe]
- headword: suffrage
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🗳️
  levels:
    1: Le choix que chacun glisse dans l'urne, comme pour élire les délégués de la classe.
    2: Vote donné à un candidat lors d'une élection.
    3: Voix exprimée dans une élection ; système qui détermine qui vote et comment.
    4: Acte par lequel un citoyen prend part à la décision commune, droit longtemps réservé à quelques-uns.
    5: Voix de l'électeur et, au figuré, approbation. Désigne le droit ou son expression, tandis que le « scrutin » est l'opération qui les recueille.
    6: En droit constitutionnel, pouvoir de voter, qui peut être direct ou indirect, mais qui, en France, est toujours universel, égal et secret.
    7: Vote du citoyen romain, puis prière d'intercession dans l'Église, le mot retrouve sa force politique à l'âge des révolutions ; dit universel en 1848, il exclut les Françaises jusqu'en 1944.
  childExample: Le président est élu au suffrage universel, tous les citoyens majeurs peuvent voter.
  example: Le suffrage censitaire réservait le vote aux plus imposés.
  otherSenses:
    - { minLevel: 5, register: formal, text: "Opinion favorable, approbation." }
  plainEtymology: Vient d'un mot latin qui veut dire « vote ».
  etymology: Du latin suffragium, « vote, approbation ».
  etymons: [{ dictId: latin, headword: suffragium, meaning: vote }]
  synonyms: [vote, voix]
  family: [suffragette, suffragiste]
- headword: superfétatoire
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Ajouté pour rien, comme un deuxième chapeau sur le premier.
    2: Qui vient en plus et ne sert à rien.
    3: Qui s'ajoute inutilement à ce qui suffisait déjà.
    4: Inutilement surajouté ; par sa longueur même, le mot prend souvent un tour ironique.
    5: Qui fait double emploi. Suppose un ajout après coup, alors que « superflu » se dit de tout ce qui excède le besoin.
    6: Dans la langue des juristes, qualifie une précision ou une autorisation qui n'était pas requise et dont l'absence ne changerait rien en droit.
    7: Dérivé de « superfétation », conception d'un second fœtus pendant une grossesse, l'adjectif n'a retenu de cette rareté médicale que l'idée d'une addition inutile.
  childExample: Un parapluie dans la piscine, c'est vraiment superfétatoire !
  example: Cet alinéa, ajouté pour répéter le précédent, est parfaitement superfétatoire.
  plainEtymology: Vient d'un verbe latin qui veut dire « attendre un petit de plus ».
  etymology: Dérivé de superfétation, formé sur le latin superfetare, « concevoir de nouveau ».
  etymons: [{ dictId: latin, headword: superfetare, meaning: concevoir de nouveau }]
  synonyms: [superflu, redondant, inutile]
  childSynonyms: [inutile]
  family: [superfétation, fœtus]
- headword: superflu
  partOfSpeech: adjective
  minLevel: 4
  forms: [superflue]
  levels:
    1: En trop, comme un gros manteau dans ta valise pour la plage.
    2: Dont on n'a pas vraiment besoin.
    3: Qui dépasse le nécessaire et dont on pourrait se passer.
    4: Qui excède le besoin, qu'on y voie un encombrement ou un agrément de la vie.
    5: Qui vient en sus du nécessaire. Une chose utile le devient par surabondance, alors que l'« inutile » ne sert jamais.
    6: En théologie morale, se dit du bien qui excède les besoins d'une personne selon son état, et que Thomas d'Aquin déclare dû aux pauvres.
    7: Ce qui déborde du vase, en latin ; condamné par les moralistes comme excès sur le nécessaire, il est réhabilité par Voltaire dans Le Mondain, en pleine querelle du luxe.
  childExample: Mon sac est trop lourd, j'enlève tout ce qui est superflu.
  example: Les images parlent d'elles-mêmes, tout commentaire serait superflu.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Ce que l'on possède en plus du nécessaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui déborde ».
  etymology: Du latin superfluus, « débordant », de super, « par-dessus », et fluere, « couler ».
  etymons: [{ dictId: latin, headword: superfluus, meaning: débordant }, { dictId: latin, headword: fluere, meaning: couler }]
  synonyms: [inutile, superfétatoire, surabondant]
  family: [superfluité]
- headword: suranné
  partOfSpeech: adjective
  minLevel: 5
  forms: [surannée]
  levels:
    1: Qui n'est plus à la mode depuis très longtemps, comme faire la révérence.
    2: Qui appartient à une autre époque et ne se fait plus.
    3: Qui a cessé d'être en usage et évoque un temps révolu.
    4: Passé de mode, mais souvent paré d'un charme attendrissant.
    5: Qui a survécu à son époque. Se dit des goûts et des manières, tandis qu'« obsolète » vise une technique dépassée et « vétuste » un bâtiment usé.
    6: Vieilli ; en stylistique, qualifie le tour encore compris mais sorti de l'usage, dont l'emploi produit un effet de distinction ou d'ironie.
    7: En droit ancien, se disait d'un acte qui avait perdu sa validité faute d'exécution dans l'année ; cette péremption s'est étendue à tout ce qui a fait son temps.
  childExample: Saluer les dames d'un baisemain est un usage suranné.
  example: Avec ses napperons et son gramophone, ce salon a un charme suranné.
  plainEtymology: Voulait dire autrefois « qui a plus d'un an ».
  etymology: Formé de sur-, « au-delà », et de an, du latin annus, « année ».
  etymons: [{ dictId: latin, headword: annus, meaning: année }]
  synonyms: [désuet, démodé, vieillot]
  childSynonyms: [démodé, ancien]
  family: [an, année]
- headword: surgir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Apparaître tout à coup, comme un lapin qui bondit d'un buisson.
    2: Se montrer brusquement, sans qu'on s'y attende.
    3: Apparaître soudain, en s'élevant ou en sortant de quelque part.
    4: Faire irruption dans le champ du regard, avec un effet de surprise ou de menace.
    5: Se dresser soudain et, pour une difficulté, se déclarer. Dit la brusquerie, là où « émerger » suppose une apparition progressive.
    6: Apparaître sans préparation ; chez Sartre, le verbe dit la venue de l'homme dans le monde, où il existe avant de se définir.
    7: Longtemps terme de marine pour aborder au port, il a rejoint le sens du latin, se dresser, jusqu'à dire toute apparition soudaine.
  childExample: J'ai sursauté en voyant un chat surgir du placard.
  example: Ralentis, un chevreuil peut surgir des fourrés à tout instant.
  plainEtymology: Vient d'un verbe latin qui veut dire « se dresser ».
  etymology: Du latin surgere, « se lever, se dresser », qui a aussi donné sourdre.
  etymons: [{ dictId: latin, headword: surgere, meaning: se dresser }]
  synonyms: [apparaître, jaillir, survenir]
  family: [surgissement, resurgir, sourdre]
- headword: surréalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Façon de peindre ou d'écrire comme dans un rêve, avec par exemple des montres toutes molles.
    2: Mouvement d'artistes qui s'inspiraient des rêves et du hasard.
    3: Mouvement littéraire et artistique du XXe siècle, qui libère la création du contrôle de la raison.
    4: Révolte poétique née après la Grande Guerre, qui attend du rêve, du désir et du merveilleux qu'ils changent la vie.
    5: Avant-garde vouée à l'exploration de l'inconscient. Issue de « dada », elle substitue à sa négation un programme de libération de l'esprit.
    6: Mouvement que Breton définit en 1924 par l'automatisme psychique ; il cultive l'écriture automatique, le hasard objectif et l'image née du choc de réalités éloignées.
    7: Forgé par Apollinaire en 1917, le mot est repris par Breton et Soupault pour la quête d'une réalité supérieure où se résoudrait l'opposition du rêve et de la veille.
  childExample: Les montres molles peintes par Dalí appartiennent au surréalisme.
  example: André Breton, chef de file du surréalisme, pratiquait l'écriture automatique.
  plainEtymology: Mot inventé par le poète Apollinaire pour dire « au-delà du réel ».
  etymology: Créé par Apollinaire avec sur- et réalisme, dont la racine est le latin res, « chose ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  family: [surréaliste, surréel, réalisme]
- headword: susceptible
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui se vexe pour un rien et boude à la première petite blague.
    2: Qui se sent facilement blessé par les remarques.
    3: Dont l'amour-propre s'offense très facilement.
    4: Prompt à voir une offense là où il n'y en a pas, par orgueil ou par manque d'assurance.
    5: Facile à froisser. Ne réagit qu'à ce qui touche son image, quand l'« irascible » s'emporte contre toute contrariété.
    6: Qui se blesse aisément ; la psychiatrie relève ce trait dans la personnalité sensitive de Kretschmer, portée à ruminer les moindres humiliations.
    7: Capable de recevoir une qualité ou une impression, selon le latin des écoles ; employé sans complément, l'adjectif s'est spécialisé au XVIIIe siècle dans la sensibilité aux offenses.
  childExample: Ne ris pas de sa coiffure, il est susceptible et va bouder.
  example: Il est si susceptible que le moindre conseil lui paraît un affront.
  otherSenses:
    - { minLevel: 4, text: "« Susceptible de » se dit de ce qui peut éventuellement produire ou subir quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « capable de recevoir ».
  etymology: Du bas latin susceptibilis, de suscipere, « prendre sur soi, recevoir ».
  etymons: [{ dictId: latin, headword: susceptibilis, meaning: capable de recevoir }, { dictId: latin, headword: suscipere, meaning: prendre sur soi }]
  synonyms: [ombrageux, chatouilleux]
  childSynonyms: [sensible]
  family: [susceptibilité]
- headword: susciter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire naître un sentiment, comme un paquet fermé qui te rend curieux.
    2: Provoquer une réaction ou une émotion.
    3: Faire apparaître un sentiment, une idée ou un débat.
    4: Éveiller chez autrui une réaction, sans l'imposer ni toujours la vouloir.
    5: Faire naître, surtout dans les esprits. Moins brusque que « déclencher », il laisse une part à celui qui réagit.
    6: Faire naître ; en lexicologie, verbe causatif privilégié des noms d'affect, dont le sujet désigne la source de l'émotion et non celui qui l'éprouve.
    7: Faire lever, et même ranimer un mort, sens laissé à « ressusciter » ; la Bible le dit de Dieu faisant paraître un prophète, l'usage moderne de toute cause qui éveille un sentiment.
  childExample: Ce gros paquet mystérieux va susciter la curiosité de toute la classe.
  example: Ces rencontres avec des chercheuses visent à susciter des vocations.
  plainEtymology: Vient d'un verbe latin qui veut dire « réveiller ».
  etymology: Du latin suscitare, « faire lever, éveiller ».
  etymons: [{ dictId: latin, headword: suscitare, meaning: éveiller }]
  synonyms: [provoquer, éveiller, soulever, causer]
  family: [ressusciter, inciter]
- headword: svelte
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Mince et léger, comme un danseur ou une gazelle.
    2: Qui a un corps fin et élancé.
    3: Dont la forme élancée donne une impression de légèreté et de souplesse.
    4: D'une minceur élégante, qui suggère la santé et l'aisance du mouvement.
    5: Fin et dégagé, en parlant d'un corps ou d'un édifice. Toujours élogieux, contrairement à « maigre » et à « grêle ».
    6: En architecture, qualifie une colonne ou une flèche dont la hauteur, grande par rapport à l'épaisseur, fait oublier le poids.
    7: Emprunté aux ateliers italiens du XVIIe siècle pour des figures dégagées et légères, ce terme de peinture est passé des corps représentés aux corps réels.
  childExample: Le danseur, svelte et léger, semble s'envoler.
  example: À soixante ans, il a gardé la silhouette svelte d'un jeune escrimeur.
  plainEtymology: Vient d'un mot italien qui veut dire « élancé ».
  etymology: De l'italien svelto, « dégagé, élancé », qui remonte au latin vellere, « tirer, arracher ».
  etymons: [{ dictId: latin, headword: vellere, meaning: arracher }]
  synonyms: [élancé, mince, fin]
  family: [sveltesse]
- headword: sycophante
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  levels:
    1: Rapporteur qui accuse les autres, même à tort, pour avoir une récompense.
    2: Personne qui dénonce les autres par intérêt.
    3: Dénonciateur malveillant et, plus largement, personnage fourbe.
    4: Accusateur intéressé, qui couvre ses calomnies du prétexte du bien public.
    5: Délateur de métier et, par extension, hypocrite. Ne signifie pas « flatteur », contrairement à son homologue anglais.
    6: Dans l'Athènes classique, dépourvue de ministère public, citoyen qui abusait du droit d'accuser pour toucher une part des amendes ou monnayer son silence.
    7: Littéralement celui qui montre les figues, ce nom du délateur intriguait déjà les Anciens, qui imaginaient une contrebande dénoncée ; La Fontaine l'applique au loup déguisé en berger.
  childExample: Pour quelques pièces, le sycophante a dénoncé son voisin innocent.
  example: À Athènes, un sycophante pouvait vivre des procès dont il menaçait les riches.
  plainEtymology: Vient d'un mot grec qui veut dire « celui qui montre les figues ».
  etymology: Du latin sycophanta, pris au grec συκοφάντης, « délateur », de σῦκον, « figue », et φαίνω, « montrer » ; la raison de l'image est discutée.
  etymons: [{ dictId: latin, headword: sycophanta, meaning: fourbe }, { dictId: greek, headword: συκοφάντης, meaning: délateur }, { dictId: greek, headword: σῦκον, meaning: figue }]
  synonyms: [délateur, calomniateur, dénonciateur]
  childSynonyms: [rapporteur]
- headword: syllabe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Morceau de mot qu'on dit d'un seul coup ; dans « cho-co-lat », il y en a trois.
    2: Son ou groupe de sons que l'on prononce en une seule fois.
    3: Unité de prononciation formée d'une voyelle, seule ou accompagnée de consonnes.
    4: Groupe de sons émis d'un seul élan de voix, dont le compte règle le vers français.
    5: Unité rythmique de la parole, organisée autour d'une voyelle. Elle n'a pas de sens par elle-même, à la différence du « morphème ».
    6: En phonologie, unité composée d'une attaque et d'une rime, elle-même divisée en noyau et coda ; elle est dite ouverte quand la coda manque.
    7: Prise ensemble de plusieurs lettres, selon le grec, cette unité sonore sert à Platon et à Aristote d'exemple pour demander si un tout se réduit à ses éléments.
  childExample: Dans « lapin », la première syllabe est « la ».
  example: Il manque une syllabe à cet alexandrin, qui n'en compte que onze.
  plainEtymology: Vient d'un verbe grec qui veut dire « prendre ensemble ».
  etymology: Du latin syllaba, pris au grec συλλαβή, de συλλαμβάνω, « rassembler ».
  etymons: [{ dictId: latin, headword: syllaba, meaning: syllabe }, { dictId: greek, headword: συλλαβή, meaning: assemblage }]
  family: [syllabique, monosyllabe, octosyllabe]
- headword: syllogisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Raisonner en trois pas, comme « les chats miaulent, Félix est un chat, donc Félix miaule ».
    2: Raisonnement qui tire une conclusion de deux affirmations.
    3: Déduction en trois propositions, où la conclusion découle nécessairement de deux prémisses.
    4: Raisonnement rigoureux par sa forme, dont la conclusion n'est garantie que si les prémisses sont vraies.
    5: Déduction reliant deux termes par un moyen terme. Sa forme est valide, contrairement au « sophisme », et complète, contrairement à l'« enthymème ».
    6: Déduction à deux prémisses ; en théorie du droit, modèle du jugement, où la règle fournit la majeure, les faits la mineure et la décision la conclusion.
    7: Calcul en grec courant, il devient dans les Premiers Analytiques le discours où, certaines choses étant posées, une autre s'ensuit nécessairement ; il domina la logique jusqu'à Frege.
  childExample: Les chats miaulent, Félix est un chat, donc il miaule ; voilà un syllogisme.
  example: Un syllogisme se compose d'une majeure, d'une mineure et d'une conclusion.
  plainEtymology: Vient d'un mot grec qui veut dire « calcul, raisonnement ».
  etymology: Du latin syllogismus, pris au grec συλλογισμός, « calcul, raisonnement ».
  etymons: [{ dictId: latin, headword: syllogismus, meaning: syllogisme }, { dictId: greek, headword: συλλογισμός, meaning: raisonnement }]
  synonyms: [déduction, raisonnement]
  family: [syllogistique, logique]
- headword: symbiose
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand deux êtres vivants vivent ensemble et s'aident, comme le poisson-clown et l'anémone.
    2: Vie en commun de deux espèces, utile à chacune.
    3: Association étroite et durable entre organismes différents, qui en tirent un bénéfice réciproque.
    4: Union de deux êtres vivants si intime qu'ils ne peuvent souvent plus se passer l'un de l'autre.
    5: Association biologique à profit mutuel et, au figuré, entente parfaite. S'oppose couramment au « parasitisme », où l'un vit aux dépens de l'autre.
    6: En biologie de l'évolution, association durable d'espèces, source d'innovations majeures ; Lynn Margulis a imposé l'idée que mitochondries et chloroplastes en sont issus.
    7: Vie commune en grec, le mot fut appliqué dans les années 1870, à propos des lichens, à toute cohabitation d'espèces, parasitisme compris, avant d'être restreint au bénéfice mutuel.
  childExample: Le poisson-clown et l'anémone vivent en symbiose, chacun protège l'autre.
  example: Le lichen résulte de la symbiose d'une algue et d'un champignon.
  otherSenses:
    - { minLevel: 5, text: "Entente très étroite entre des personnes, ou avec un milieu." }
  plainEtymology: Vient d'un mot grec qui veut dire « vie ensemble ».
  etymology: Du grec συμβίωσις, « vie en commun », de σύν, « avec », et βίος, « vie ».
  etymons: [{ dictId: greek, headword: συμβίωσις, meaning: vie en commun }, { dictId: greek, headword: βίος, meaning: vie }]
  synonyms: [mutualisme, association]
  family: [symbiotique, symbiote, endosymbiose]
- headword: symbole
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Image qui fait penser à une idée, comme un cœur pour l'amour.
    2: Objet, animal ou dessin qui représente une idée.
    3: Réalité concrète qui évoque une notion abstraite, par ressemblance ou par convention.
    4: Image dans laquelle une communauté reconnaît une valeur, et qui suggère plus qu'elle n'énonce.
    5: Figure sensible d'une réalité abstraite. Son sens reste ouvert, alors que l'« allégorie » se traduit terme à terme.
    6: En théorie du signe, représentation que Saussure tient pour motivée, comme la balance de la justice, tandis que Peirce la définit par la convention, face à l'icône et à l'indice.
    7: Objet brisé dont deux hôtes grecs rapprochaient les moitiés pour se reconnaître, il devint la formule de foi des chrétiens, puis tout signe visible renvoyant à un sens absent.
  childExample: La colombe est le symbole de la paix.
  example: Le mur de Berlin fut le symbole de la division de l'Europe.
  otherSenses:
    - { minLevel: 3, text: "Lettre ou signe qui note une unité, un élément chimique ou une opération." }
  plainEtymology: Vient d'un mot grec désignant un objet coupé en deux, qui servait à se reconnaître.
  etymology: Du latin symbolum, pris au grec σύμβολον, « signe de reconnaissance », de συμβάλλω, « réunir ».
  etymons: [{ dictId: latin, headword: symbolum, meaning: signe }, { dictId: greek, headword: σύμβολον, meaning: signe de reconnaissance }]
  synonyms: [emblème, image, signe]
  family: [symbolique, symboliser, symbolisme]
- headword: symbolisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Façon d'écrire des poèmes où les images font deviner un sentiment, comme la pluie pour la tristesse.
    2: Mouvement de poètes et de peintres qui préféraient faire deviner les choses plutôt que les décrire.
    3: Mouvement artistique de la fin du XIXe siècle, qui suggère une réalité cachée par l'image et la musicalité.
    4: Courant qui, contre le naturalisme, voit dans le monde un mystère à déchiffrer et cultive l'allusion.
    5: Esthétique de la suggestion, fondée sur les correspondances du sensible et de l'idée. Elle recherche le flou musical, quand le « Parnasse » voulait le contour net.
    6: En histoire littéraire, école poétique proclamée par Moréas en 1886, qui se réclame de Baudelaire, de Verlaine et de Mallarmé et promeut le vers libre.
    7: D'abord système de figures d'une religion ou d'un mythe, le mot fut préféré à « décadence » par des poètes soucieux de vêtir l'idée d'une forme sensible.
  childExample: Les poètes du symbolisme aiment le mystère et la musique des mots.
  example: Mallarmé, maître du symbolisme, voulait suggérer l'objet au lieu de le nommer.
  otherSenses:
    - { minLevel: 5, text: "Ensemble des significations figurées attachées à une chose, comme une couleur ou un nombre." }
  plainEtymology: Vient du mot « symbole », une image qui représente une idée.
  etymology: Dérivé de symbole, qui remonte au grec σύμβολον, « signe de reconnaissance ».
  etymons: [{ dictId: greek, headword: σύμβολον, meaning: signe de reconnaissance }]
  family: [symbole, symboliste, symbolique]
- headword: symétrie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🦋
  levels:
    1: Quand les deux côtés sont pareils, comme les ailes d'un papillon.
    2: Propriété d'une figure dont les deux moitiés se superposent quand on la plie.
    3: Correspondance exacte de formes de part et d'autre d'un axe, d'un plan ou d'un point.
    4: Disposition en miroir, qui donne une impression d'ordre et d'équilibre, parfois de froideur.
    5: Correspondance de parties opposées et, au figuré, réciprocité. Elle exige des éléments semblables, alors que l'« équilibre » peut naître de masses différentes.
    6: En mathématiques et en physique, invariance sous une transformation ; lorsque celle-ci est continue, le théorème de Noether lui associe une grandeur conservée.
    7: Chez Vitruve, juste proportion des parties selon une mesure commune ; le sens moderne de correspondance en miroir s'en détache au XVIIe siècle, comme le note son traducteur Perrault.
  childExample: Plie ton cœur en papier en deux pour trouver son axe de symétrie.
  example: L'aile gauche du château répond à l'aile droite avec une parfaite symétrie.
  plainEtymology: Vient de mots grecs qui veulent dire « de même mesure ».
  etymology: Du latin symmetria, pris au grec συμμετρία, « juste proportion », formé sur μέτρον, « mesure ».
  etymons: [{ dictId: latin, headword: symmetria, meaning: proportion }, { dictId: greek, headword: συμμετρία, meaning: juste proportion }, { dictId: greek, headword: μέτρον, meaning: mesure }]
  synonyms: [correspondance, régularité]
  family: [symétrique, asymétrie, dissymétrie]
- headword: sympathie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce que tu ressens quand tu trouves quelqu'un gentil et que tu voudrais être son ami.
    2: Sentiment agréable que l'on a pour une personne qui nous plaît.
    3: Penchant spontané et bienveillant qui porte vers quelqu'un.
    4: Attirance immédiate et peu raisonnée, qui dispose en faveur d'une personne ou d'une cause.
    5: Inclination bienveillante. Elle prend le parti de l'autre, tandis que l'« empathie » comprend ce qu'il éprouve sans forcément l'aimer.
    6: En philosophie morale, faculté de partager les sentiments d'autrui, sur laquelle Hume et Adam Smith fondent l'approbation et le blâme.
    7: Le fait de pâtir ensemble liait chez les stoïciens les parties du cosmos, chez les médecins les organes ; cette affinité occulte s'est réduite à un penchant entre personnes.
  childExample: J'ai tout de suite eu de la sympathie pour la nouvelle élève, si souriante.
  example: Sans être encore amis, ils éprouvaient l'un pour l'autre une vive sympathie.
  otherSenses:
    - { minLevel: 4, text: "Part que l'on prend à la peine de quelqu'un, notamment lors d'un deuil." }
  plainEtymology: Vient de mots grecs qui veulent dire « ressentir avec ».
  etymology: Du latin sympathia, pris au grec συμπάθεια, de σύν, « avec », et πάθος, « ce qu'on éprouve ».
  etymons: [{ dictId: latin, headword: sympathia, meaning: affinité }, { dictId: greek, headword: συμπάθεια, meaning: sentiment partagé }, { dictId: greek, headword: πάθος, meaning: ce qu'on éprouve }]
  synonyms: [amitié, inclination, bienveillance]
  family: [sympathique, sympathiser, sympathisant, antipathie]
- headword: symptôme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🤒
  levels:
    1: Ce qui montre que tu es malade, comme la fièvre ou des boutons.
    2: Signe qui aide à reconnaître une maladie.
    3: Trouble ressenti ou observé, qui révèle une maladie.
    4: Manifestation apparente d'un mal plus profond, que l'on peut calmer sans en traiter la cause.
    5: Effet perceptible d'une maladie et, au figuré, d'une crise. Il est isolé, alors que le « syndrome » en réunit plusieurs.
    6: En clinique, trouble rapporté par le patient, distinct du signe que constate le médecin ; la psychanalyse y lit un compromis entre un désir et une défense.
    7: Coïncidence en grec, puis accident qui survient avec la maladie, il devient l'indice d'un désordre caché, modèle que la critique sociale empruntera à la médecine.
  childExample: La fièvre est souvent le premier symptôme de la grippe.
  example: Bien que porteur du virus, le patient ne présente aucun symptôme.
  otherSenses:
    - { minLevel: 4, text: "Fait qui révèle un problème ou annonce une évolution." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui arrive en même temps ».
  etymology: Du latin symptoma, pris au grec σύμπτωμα, « coïncidence, accident ».
  etymons: [{ dictId: latin, headword: symptoma, meaning: symptôme }, { dictId: greek, headword: σύμπτωμα, meaning: coïncidence }]
  synonyms: [signe, indice, manifestation]
  family: [symptomatique, asymptomatique]
- headword: synchronique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui montre tout ce qui existe au même moment, comme une photo plutôt qu'un film.
    2: Qui étudie les choses à un moment précis, sans raconter leur histoire.
    3: Qui concerne des faits considérés à une même époque.
    4: Se dit d'une étude qui fige le temps pour saisir comment des éléments fonctionnent ensemble.
    5: Relatif à un état, par opposition à « diachronique ». Qualifie un point de vue, tandis que « synchrone » se dit de mouvements simultanés.
    6: En linguistique, qualifie la description d'un état de langue comme système, abstraction faite de son évolution, telle une position aux échecs selon Saussure.
    7: D'abord appliqué aux tableaux alignant les événements contemporains de divers pays, l'adjectif désigne depuis le Cours de linguistique générale, en 1916, l'étude des rapports entre termes coexistants.
  childExample: Ce tableau synchronique montre ce qui se passait la même année à Rome et en Chine.
  example: Une description synchronique du français actuel n'a pas à tenir compte de l'étymologie.
  plainEtymology: Vient de mots grecs qui veulent dire « en même temps ».
  etymology: De la famille de synchrone, du grec σύγχρονος, « contemporain », formé sur χρόνος, « temps ».
  etymons: [{ dictId: greek, headword: σύγχρονος, meaning: contemporain }, { dictId: greek, headword: χρόνος, meaning: temps }]
  family: [synchronie, synchrone, synchroniser, diachronique]
- headword: syncrétisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Quand deux peuples mélangent leurs dieux et leurs fêtes, comme on mélange deux couleurs.
    2: Mélange de plusieurs religions ou de plusieurs cultures.
    3: Fusion d'éléments venus de croyances ou de doctrines différentes.
    4: Combinaison de traditions diverses, louée comme un métissage ou critiquée comme un amalgame.
    5: Fusion de doctrines hétérogènes. Elle mêle sans toujours concilier, quand l'« éclectisme » choisit et que la « synthèse » unifie rationnellement.
    6: En anthropologie religieuse, recomposition de cultes en contact, comme le candomblé étudié par Bastide, où les divinités africaines répondent aux saints catholiques.
    7: Chez Plutarque, union des Crétois rivaux contre l'ennemi commun ; repris par Érasme, le mot désigna la conciliation des confessions, puis tout mélange de croyances.
  childExample: Ce dieu à moitié grec et à moitié égyptien est né d'un syncrétisme.
  example: Le vaudou haïtien est issu d'un syncrétisme entre cultes africains et catholicisme.
  otherSenses:
    - { minLevel: 7, text: "En psychologie, perception globale et indistincte propre au jeune enfant." }
  plainEtymology: Vient d'un mot grec qui désignait l'union des habitants de la Crète.
  etymology: Du grec συγκρητισμός, « union des Crétois » face à un ennemi commun.
  etymons: [{ dictId: greek, headword: συγκρητισμός, meaning: union des Crétois }]
  synonyms: [fusion, métissage, amalgame]
  childSynonyms: [mélange]
  family: [syncrétique, syncrétiste]
- headword: synecdoque
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Nommer un morceau pour parler du tout, comme dire « une voile » pour un bateau.
    2: Façon de parler qui désigne une chose par une de ses parties.
    3: Figure de style qui prend la partie pour le tout, la matière pour l'objet, ou inversement.
    4: Figure qui nomme le moins pour le plus, ou le plus pour le moins, souvent avec un effet de gros plan.
    5: Trope fondé sur un rapport d'inclusion. La « métonymie », dont on la rapproche, relie des objets voisins mais distincts, comme le verre et son contenu.
    6: En rhétorique, substitution entre partie et tout ou entre espèce et genre ; le Groupe µ en fait le trope élémentaire, dont la métaphore serait le redoublement.
    7: Compréhension simultanée, selon le grec, la figure de la partie pour le tout compte parmi les quatre tropes majeurs de Vico, avant d'être absorbée par la métonymie chez Jakobson.
  childExample: Dire « un toit » pour « une maison », c'est faire une synecdoque.
  example: Quand Corneille écrit « trente voiles » pour trente navires, il use d'une synecdoque.
  plainEtymology: Vient d'un mot grec qui veut dire « comprendre plusieurs choses à la fois ».
  etymology: Du latin synecdoche, pris au grec συνεκδοχή, « compréhension simultanée ».
  etymons: [{ dictId: latin, headword: synecdoche, meaning: synecdoque }, { dictId: greek, headword: συνεκδοχή, meaning: compréhension simultanée }]
  family: [synecdochique]
- headword: synesthésie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand les sens se mélangent, comme voir du bleu en entendant une note de musique.
    2: Fait de ressentir deux sensations à la fois, par exemple une couleur avec un son.
    3: Association spontanée de sensations relevant de sens différents.
    4: Liaison entre plusieurs sens, involontaire chez certaines personnes, recherchée par les poètes.
    5: Perception doublée d'une autre et, en stylistique, figure qui croise les sens, comme « couleur criarde ». Elle répond à un stimulus réel, contrairement à l'« hallucination ».
    6: En neurosciences, particularité par laquelle un stimulus, lettre ou son, déclenche automatiquement une sensation supplémentaire, stable chez un même sujet.
    7: Le grec nommait ainsi la perception conjointe ; repris par les médecins du XIXe siècle, notamment pour l'audition colorée, le terme a servi à relire les correspondances baudelairiennes.
  childExample: Lou voit du jaune quand elle entend la trompette ; c'est une synesthésie.
  example: En disant des parfums « verts comme les prairies », Baudelaire crée une synesthésie.
  plainEtymology: Vient de mots grecs qui veulent dire « sentir ensemble ».
  etymology: Du grec συναίσθησις, « perception simultanée », formé sur αἴσθησις, « sensation ».
  etymons: [{ dictId: greek, headword: συναίσθησις, meaning: perception simultanée }, { dictId: greek, headword: αἴσθησις, meaning: sensation }]
  family: [synesthète, anesthésie, esthétique]
- headword: synonyme
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Mot qui veut dire la même chose qu'un autre, comme « vélo » et « bicyclette ».
    2: Mot qui a le même sens qu'un autre, ou presque.
    3: Mot de même classe grammaticale qu'un autre et de sens très proche, qui peut le remplacer.
    4: Mot de sens voisin d'un autre, dont il diffère presque toujours par le registre, l'intensité ou la nuance.
    5: Terme substituable à un autre sans changement notable de sens. La parenté tient au contenu, alors que celle de l'« homonyme » tient à la forme.
    6: En sémantique, unité qui commute avec une autre en préservant les conditions de vérité ; l'équivalence ne vaut d'ordinaire que pour une acception et certains contextes.
    7: Aristote appelait ainsi des choses partageant nom et définition ; appliqué aux mots de même sens, le terme inspire à l'abbé Girard, en 1718, l'art d'en marquer les différences.
  childExample: Le mot « content » est un synonyme de « joyeux ».
  example: Pour éviter une répétition, remplacez ce verbe par un synonyme.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "De même sens ; au figuré, qui évoque ou entraîne aussitôt une autre chose." }
  plainEtymology: Vient de mots grecs qui veulent dire « de même nom ».
  etymology: Pris, par le latin, au grec συνώνυμος, « de même nom », de σύν, « avec », et ὄνομα, « nom ».
  etymons: [{ dictId: greek, headword: συνώνυμος, meaning: de même nom }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  synonyms: [équivalent]
  family: [synonymie, synonymique, antonyme, homonyme]
- headword: syntaxe
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Les règles pour ranger les mots, qui font dire « le chat dort » et pas « dort chat le ».
    2: Façon dont les mots s'assemblent pour former des phrases.
    3: Partie de la grammaire qui étudie l'ordre des mots, leurs fonctions et la construction des phrases.
    4: Ensemble des règles de construction d'une langue, qu'un écrivain peut plier à son style.
    5: Combinatoire des mots dans la phrase, ou des signes dans un code. La « morphologie » s'occupe, elle, de la forme interne des mots.
    6: En grammaire générative, système récursif qui produit une infinité de phrases hiérarchisées ; Chomsky en soutient l'autonomie, une phrase pouvant être bien formée et absurde.
    7: Ordre de bataille en grec, le mot nomme chez Apollonios Dyscole l'agencement des parties du discours ; les grammairiens des Lumières le distinguent de la construction, simple ordre des mots.
  childExample: Les mots de ta phrase sont dans le désordre, c'est une faute de syntaxe.
  example: La syntaxe de Proust emboîte les subordonnées les unes dans les autres.
  otherSenses:
    - { minLevel: 4, text: "Ensemble des règles d'écriture d'un langage informatique." }
  plainEtymology: Vient d'un mot grec qui veut dire « mise en ordre ».
  etymology: Du latin syntaxis, pris au grec σύνταξις, « arrangement », formé sur τάξις, « ordre ».
  etymons: [{ dictId: latin, headword: syntaxis, meaning: ordre des mots }, { dictId: greek, headword: σύνταξις, meaning: arrangement }]
  synonyms: [construction]
  family: [syntaxique, syntagme]
- headword: synthèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Réunir plusieurs idées en un tout, comme les pièces d'un puzzle.
    2: Texte ou exposé qui rassemble clairement l'essentiel de plusieurs informations.
    3: Opération qui réunit des éléments divers en un ensemble cohérent.
    4: Vue d'ensemble qui ordonne des données dispersées ou dépasse deux positions contraires.
    5: Composition d'un tout à partir de ses éléments, à l'inverse de l'« analyse ». Elle confronte et réorganise, quand le « résumé » suit un seul texte.
    6: Chez Kant, acte par lequel l'esprit lie le divers des représentations et le saisit en une connaissance, condition de toute expérience d'un objet.
    7: Action de poser ensemble, elle est pour les géomètres grecs la marche des principes aux conséquences ; son rôle de troisième temps dialectique doit plus à Fichte qu'au vocabulaire de Hegel.
  childExample: La maîtresse fait la synthèse de toutes nos idées en un seul texte.
  example: Rédigez une synthèse qui confronte ces quatre documents.
  otherSenses:
    - { minLevel: 4, text: "Fabrication d'une substance par réaction chimique." }
    - { minLevel: 3, text: "« De synthèse » se dit d'une image, d'une voix ou d'un produit créés artificiellement." }
  plainEtymology: Vient d'un mot grec qui veut dire « action de mettre ensemble ».
  etymology: Du grec σύνθεσις, « composition », de σύν, « avec », et θέσις, « action de poser ».
  etymons: [{ dictId: greek, headword: σύνθεσις, meaning: composition }, { dictId: greek, headword: θέσις, meaning: action de poser }]
  synonyms: [récapitulation, résumé, combinaison]
  family: [synthétique, synthétiser, photosynthèse, thèse]
- headword: systémique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui touche tout un ensemble, comme quand un domino fait tomber tous les autres.
    2: Qui concerne un ensemble entier, et pas seulement une de ses parties.
    3: Relatif à un système considéré dans sa totalité.
    4: Qui tient à l'organisation même d'un ensemble, plutôt qu'à des fautes ou à des accidents isolés.
    5: Qui affecte un système entier ou résulte de son fonctionnement. À distinguer de « systématique », qui signifie méthodique ou constant.
    6: En finance, se dit du risque qu'une défaillance se propage à tout le secteur par le jeu des interdépendances, comme après la faillite de Lehman Brothers.
    7: Employé en médecine pour ce qui touche tout l'organisme, l'adjectif doit à Bertalanffy et à la cybernétique de qualifier une pensée des totalités, attentive aux interactions et aux rétroactions.
  childExample: Le problème est systémique, il vient de toute l'organisation et pas d'une seule personne.
  example: La faillite d'une grande banque fait courir un risque systémique à toute l'économie.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 7, text: "Méthode qui étudie les objets complexes à partir des interactions entre leurs éléments." }
  plainEtymology: Vient de « système », d'un mot grec qui veut dire « ensemble ».
  etymology: Dérivé de système, du grec σύστημα, « assemblage ».
  etymons: [{ dictId: greek, headword: σύστημα, meaning: assemblage }]
  synonyms: [global, structurel]
  childSynonyms: [général]
  family: [système, systématique, écosystème]
- headword: tacite
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Compris sans être dit, comme quand chacun reprend toujours sa place à table.
    2: Qui est admis sans avoir été dit ni écrit.
    3: Qui n'est pas exprimé, mais se déduit de l'attitude de chacun.
    4: Convenu en silence, par habitude ou par une complicité qu'on préfère ne pas avouer.
    5: Sous-entendu entre des personnes. Se déduit d'un silence ou d'une conduite, alors que l'« implicite » est contenu dans ce qui a été dit.
    6: En droit, se dit d'une volonté révélée par le comportement, sans déclaration expresse, comme la reconduction d'un bail que les parties continuent d'exécuter.
    7: Participe latin du verbe « taire », il qualifie le consentement muet dont Locke tire l'obligation politique, puis, chez Michael Polanyi, le savoir qu'on possède sans pouvoir l'énoncer.
  childExample: Par un accord tacite, sans en avoir jamais parlé, nous laissons le fauteuil à papi.
  example: Sauf résiliation, le contrat se renouvelle par tacite reconduction.
  plainEtymology: Vient d'un verbe latin qui veut dire « se taire ».
  etymology: Du latin tacitus, « dont on ne parle pas », de tacere, « se taire ».
  etymons: [{ dictId: latin, headword: tacitus, meaning: passé sous silence }, { dictId: latin, headword: tacere, meaning: se taire }]
  synonyms: [implicite, sous-entendu, inexprimé]
  family: [tacitement, taciturne, taire]
- headword: taciturne
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui ne parle presque jamais et reste dans son coin.
    2: Qui a l'habitude de parler très peu.
    3: Qui est, par nature ou par humeur, peu enclin à la conversation.
    4: Enfermé dans un silence habituel, qui passe pour de la tristesse ou de la froideur.
    5: Porté à se taire. Il évite de parler, tandis que l'homme « laconique » parle, mais en peu de mots.
    6: Habituellement silencieux ; l'ancienne médecine des humeurs rangeait ce trait, avec le goût de la solitude, parmi les marques du tempérament mélancolique.
    7: Dit de qui garde le silence, et surnom de Guillaume d'Orange, réputé pour savoir taire ses desseins, le mot évoque aujourd'hui la morosité plus que la prudence.
  childExample: Ce vieux marin taciturne ne dit pas trois mots par jour.
  example: Autant sa sœur est bavarde, autant il est taciturne.
  plainEtymology: Vient d'un verbe latin qui veut dire « se taire ».
  etymology: Du latin taciturnus, « silencieux », de tacere, « se taire ».
  etymons: [{ dictId: latin, headword: taciturnus, meaning: silencieux }, { dictId: latin, headword: tacere, meaning: se taire }]
  synonyms: [silencieux, renfermé, taiseux]
  family: [taciturnité, tacite, taire]
- headword: tancer
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Gronder très fort, comme un roi fâché contre son serviteur.
    2: Faire de vifs reproches à quelqu'un.
    3: Réprimander sévèrement une personne pour sa conduite.
    4: Reprendre quelqu'un de haut, comme un maître le ferait d'un écolier.
    5: Réprimander avec autorité. Plus bref et plus cinglant que « sermonner », il s'adresse au fautif lui-même, quand on peut « blâmer » un absent.
    6: Réprimander ; les lexicologues citent son alliance avec « vertement » comme une collocation, où deux mots vieillis se maintiennent l'un par l'autre.
    7: L'ancien français tencier signifiait quereller, comme dans la tenson, débat entre poètes ; la dispute entre égaux est devenue la réprimande d'un supérieur.
  childExample: Très fâché, le roi fait venir le page désobéissant pour le tancer.
  example: Le ministre s'est fait tancer vertement par le président.
  plainEtymology: Vient d'un vieux verbe qui voulait dire « se disputer ».
  etymology: De l'ancien français tencier, « quereller », issu d'un dérivé populaire du latin tendere, « tendre, faire effort ».
  etymons: [{ dictId: latin, headword: tendere, meaning: tendre }]
  synonyms: [réprimander, admonester, morigéner]
  childSynonyms: [gronder]
- headword: tangible
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Bien réel, comme un caillou que tu peux tenir dans ta main.
    2: Que l'on peut toucher ou constater soi-même.
    3: Dont la réalité est évidente et vérifiable.
    4: Assez concret pour s'imposer à tous, à la différence des promesses et des suppositions.
    5: Perceptible au toucher et, au figuré, incontestable. Se dit de preuves ou de résultats, « palpable » plutôt d'une tension ou d'une émotion.
    6: En philosophie de la perception, qualifie l'objet propre du toucher ; Berkeley soutient que l'étendue ainsi sentie n'est liée à l'étendue visible que par l'habitude.
    7: Du sens d'accessible à la main, l'adjectif est passé à celui de certain, selon le privilège que l'apôtre Thomas accorde au toucher ; son contraire a évolué vers l'inviolable.
  childExample: Cette empreinte dans la boue est une preuve tangible du passage du loup.
  example: Après tant de promesses, les habitants attendent un résultat tangible.
  plainEtymology: Vient d'un verbe latin qui veut dire « toucher ».
  etymology: Du bas latin tangibilis, « qu'on peut toucher », de tangere, « toucher ».
  etymons: [{ dictId: latin, headword: tangibilis, meaning: palpable }, { dictId: latin, headword: tangere, meaning: toucher }]
  synonyms: [concret, palpable, manifeste]
  childSynonyms: [réel]
  family: [intangible, tangibilité, tangente]
- headword: taquiner
  partOfSpeech: verb
  minLevel: 2
  emoji: 😜
  levels:
    1: Embêter un peu quelqu'un pour rire, comme cacher la pantoufle de papa.
    2: S'amuser à agacer quelqu'un, sans méchanceté.
    3: Contrarier par jeu, au moyen de petites moqueries.
    4: Provoquer gentiment une personne, souvent pour lui marquer son affection.
    5: Agacer pour rire et, plaisamment, s'essayer à la pêche ou à la poésie. Suppose une complicité absente de « railler ».
    6: Provoquer sur le mode du jeu ; les anthropologues décrivent des parentés à plaisanterie où cette conduite est obligatoire et désamorce les conflits.
    7: Il vient de « taquin », qui signifiait avare en français classique ; de la chicane sur de petites sommes, on est passé aux menues contrariétés infligées par jeu.
  childExample: Papi cache mon bonnet pour me taquiner, puis me le rend en riant.
  example: Ne te vexe pas, je disais cela gentiment, pour te taquiner.
  plainEtymology: Vient de « taquin », qui voulait dire autrefois « avare ».
  etymology: Dérivé de taquin, anciennement « avare, chicaneur », mot d'origine discutée.
  synonyms: [asticoter, chambrer, agacer]
  childSynonyms: [embêter]
  family: [taquin, taquinerie]
- headword: tarabiscoté
  partOfSpeech: adjective
  minLevel: 4
  forms: [tarabiscotée]
  levels:
    1: Trop compliqué, comme une lettre dessinée avec des boucles partout.
    2: Qui a trop d'ornements ou trop de détours.
    3: Surchargé d'ornements ou inutilement compliqué.
    4: D'une complication si recherchée qu'elle prête à sourire.
    5: Contourné à l'excès, pour un décor comme pour un récit. Évoque la surcharge des formes, « alambiqué » l'excès de subtilité.
    6: Dans la critique des arts décoratifs, qualifie avec dédain une forme dont moulures et découpes masquent la structure, grief souvent fait au style rocaille.
    7: Du tarabiscot, petite rainure entre deux moulures et rabot qui la creuse, l'adjectif est passé au XIXe siècle de la boiserie trop ouvragée au style maniéré.
  childExample: Ce château tarabiscoté a des tourelles et des décorations dans tous les sens.
  example: Le miroir disparaissait dans un cadre tarabiscoté, tout en volutes et en angelots.
  plainEtymology: Vient du nom d'un outil qui servait à creuser des décors dans le bois.
  etymology: Dérivé de tarabiscot, terme de menuiserie d'origine inconnue.
  synonyms: [alambiqué, contourné, surchargé]
  childSynonyms: [compliqué]
  family: [tarabiscot, tarabiscoter]
- headword: tautologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Phrase qui dit deux fois la même chose, comme « un chat est un chat ».
    2: Phrase toujours vraie, mais qui n'apprend rien parce qu'elle se répète.
    3: Énoncé qui redit la même idée en ayant l'air de l'expliquer.
    4: Affirmation qui tourne en rond, par maladresse ou pour imposer une évidence, comme « la loi, c'est la loi ».
    5: Proposition dont le prédicat répète le sujet. Elle affecte l'énoncé entier, tandis que le « pléonasme » n'ajoute qu'un mot redondant.
    6: En logique, formule vraie quelle que soit la valeur de vérité de ses composants, telle que « p ou non p ».
    7: Vice de redite pour les rhéteurs antiques, elle devient dans le Tractatus de Wittgenstein le statut des vérités logiques, toujours vraies parce qu'elles ne disent rien du monde.
  childExample: Dire « les gagnants sont ceux qui ont gagné », c'est une tautologie.
  example: Expliquer que l'opium endort par sa vertu dormitive n'est qu'une tautologie.
  plainEtymology: Vient de mots grecs qui veulent dire « dire la même chose ».
  etymology: Du bas latin tautologia, pris au grec ταὐτολογία, « redite », formé sur λόγος, « parole ».
  etymons: [{ dictId: latin, headword: tautologia, meaning: redite }, { dictId: greek, headword: ταὐτολογία, meaning: redite }, { dictId: greek, headword: λόγος, meaning: parole }]
  synonyms: [lapalissade, truisme, redondance]
  childSynonyms: [répétition]
  family: [tautologique]
- headword: taxinomie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  variants: [taxonomie]
  levels:
    1: La science qui range les animaux et les plantes par familles, comme le chat avec le tigre.
    2: Science qui nomme et classe les êtres vivants.
    3: Science des classifications, en particulier de celle des espèces.
    4: Classement méthodique en catégories emboîtées, qui reflète une certaine idée de l'ordre des choses.
    5: Théorie du classement et, par extension, le classement obtenu. Elle délimite les groupes, auxquels la « nomenclature » attribue des noms.
    6: En biologie, discipline qui décrit les organismes et les répartit en taxons hiérarchisés ; depuis Hennig, elle privilégie l'ascendance commune sur la ressemblance.
    7: Créé par Candolle en 1813, sous la forme « taxonomie », pour la théorie des classifications botaniques, le mot désigne chez Foucault la mise en tableau des êtres propre au savoir classique.
  childExample: La taxinomie range le chat et le tigre dans la même famille.
  example: La taxinomie héritée de Linné distribue les êtres vivants en classes, ordres, genres et espèces.
  plainEtymology: Formé de deux mots grecs qui veulent dire « rangement » et « loi ».
  etymology: Formation savante sur le grec τάξις, « ordre », et νόμος, « loi ».
  etymons: [{ dictId: greek, headword: τάξις, meaning: ordre }, { dictId: greek, headword: νόμος, meaning: loi }]
  synonyms: [classification, systématique]
  childSynonyms: [classement]
  family: [taxinomique, taxinomiste, taxon]
- headword: téléologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Expliquer les choses par leur but, comme dire que la pluie tombe pour arroser les fleurs.
    2: Idée selon laquelle tout existe en vue d'un but.
    3: Étude des fins ; doctrine qui explique les phénomènes par le but vers lequel ils tendent.
    4: Manière de penser qui prête une direction à la nature ou à l'histoire, comme si l'issue était prévue.
    5: Explication par les causes finales, opposée au « mécanisme ». L'historien nomme ainsi l'erreur de lire le passé à partir de son aboutissement.
    6: En philosophie de la biologie, recours à la finalité pour rendre compte des organes ; Monod lui substitue la téléonomie, finalité apparente issue de la sélection.
    7: Forgé en latin par Wolff en 1728 pour l'étude des fins de la nature, le terme couvre un héritage aristotélicien que Kant ramène à un principe régulateur du jugement.
  childExample: Croire que la pluie tombe exprès pour les fleurs, c'est de la téléologie.
  example: Darwin explique l'adaptation sans téléologie, la sélection ne poursuivant aucun but.
  plainEtymology: Formé de deux mots grecs qui veulent dire « but » et « étude ».
  etymology: Du latin moderne teleologia, formé sur le grec τέλος, « fin, but », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: τέλος, meaning: but }, { dictId: greek, headword: λόγος, meaning: discours }]
  synonyms: [finalisme]
  family: [téléologique, téléonomie]
- headword: télescope
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🔭
  levels:
    1: Gros tube dans lequel on regarde pour voir la Lune et les planètes en plus grand.
    2: Instrument qui sert à observer les astres très éloignés.
    3: Instrument d'astronomie qui concentre la lumière à l'aide d'un miroir.
    4: Appareil qui recueille la faible lueur des astres et révèle un ciel inaccessible à l'œil nu.
    5: Instrument d'observation dont l'objectif est un miroir concave, ce qui le distingue en français de la « lunette », faite de lentilles.
    6: En astrophysique, collecteur de rayonnement dont le diamètre fixe la sensibilité et la résolution ; l'optique adaptative ou la mise en orbite le soustrait à la turbulence.
    7: Créé en 1611 dans l'entourage de Galilée pour sa lunette, ce nom de l'instrument qui voit loin s'est restreint en français aux appareils à miroir, comme celui de Newton.
  childExample: Avec son télescope, Sami observe les anneaux de Saturne.
  example: Le miroir de ce télescope capte la lumière de galaxies très lointaines.
  plainEtymology: Formé de deux mots grecs qui veulent dire « regarder au loin ».
  etymology: Du latin moderne telescopium, formé sur le grec τῆλε, « loin », et σκοπέω, « observer ».
  etymons: [{ dictId: greek, headword: τῆλε, meaning: loin }, { dictId: greek, headword: σκοπέω, meaning: observer }]
  family: [télescopique, radiotélescope, télescoper]
- headword: tellurique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui vient du fond de la terre, comme les secousses qui font trembler le sol.
    2: Qui concerne la Terre ou qui en provient.
    3: Relatif au globe terrestre et aux phénomènes qui naissent dans son sol.
    4: Qui émane des profondeurs de la terre et en évoque la puissance brute.
    5: Issu de la terre et, au figuré, d'une force élémentaire. Regarde vers le sous-sol, alors que « terrestre » s'oppose à marin ou à céleste.
    6: De la nature de la Terre ; la planétologie qualifie ainsi les planètes rocheuses et denses, de Mercure à Mars, par opposition aux géantes.
    7: Tiré du nom latin de la terre, qui fut aussi une déesse, il a qualifié les émanations supposées du sol, avant que Carl Schmitt l'applique à l'enracinement du partisan.
  childExample: Une secousse tellurique a fait trembler toute la ville.
  example: Mars est une planète tellurique, faite de roches, contrairement à Jupiter.
  plainEtymology: Vient d'un mot latin qui veut dire « la terre ».
  etymology: Dérivé savant du latin tellus, telluris, « terre ».
  etymons: [{ dictId: latin, headword: tellus, meaning: terre }]
  synonyms: [terrestre, tellurien]
  family: [tellure, tellurien]
- headword: téméraire
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui ose trop, comme celui qui plonge d'un rocher sans regarder en bas.
    2: Qui prend de grands risques sans réfléchir.
    3: Qui est hardi jusqu'à l'imprudence.
    4: Qui brave le danger sans le mesurer, et inspire autant d'inquiétude que d'admiration.
    5: Hardi à l'excès ; pour un jugement, avancé sans preuve. L'« audacieux » calcule son risque, lui le méprise.
    6: Qui s'avance sans fondement ; dans les censures théologiques, qualifie une proposition qui s'écarte sans raison de la doctrine commune, sans être hérétique.
    7: Le latin le disait de ce qui arrive au hasard, puis de l'homme irréfléchi ; le français y a joint la bravoure, comme dans le surnom du duc Charles de Bourgogne.
  childExample: Ce chevalier téméraire attaque le dragon sans épée ni bouclier.
  example: Courageux mais pas téméraire, il renonça à traverser le fleuve en crue.
  plainEtymology: Vient d'un mot latin qui veut dire « au hasard, sans réfléchir ».
  etymology: Du latin temerarius, « fortuit, irréfléchi », de temere, « à l'aveuglette ».
  etymons: [{ dictId: latin, headword: temerarius, meaning: irréfléchi }, { dictId: latin, headword: temere, meaning: à l'aveuglette }]
  synonyms: [imprudent, casse-cou, aventureux]
  family: [témérité, témérairement]
- headword: témérité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Courage un peu fou, comme celui d'une souris qui tire la moustache du chat.
    2: Audace de celui qui ne fait pas attention au danger.
    3: Hardiesse excessive, qui va jusqu'à l'imprudence.
    4: Mépris du danger où entre de l'inconscience ou de la présomption.
    5: Disposition à oser au-delà du raisonnable, en actes ou en paroles. Elle ignore le péril, que le « courage » connaît et affronte.
    6: Dans l'éthique d'Aristote, excès d'assurance devant le danger, vice opposé à la lâcheté, le courage tenant le milieu entre les deux.
    7: Hasard aveugle, puis irréflexion en latin, où Cicéron l'applique à l'assentiment précipité, elle désigne en français une audace excessive que le succès fait parfois admirer.
  childExample: Quelle témérité, cette souris qui tire la moustache du chat !
  example: Tenter ce sommet seul et sans corde, ce n'est plus du courage, c'est de la témérité.
  plainEtymology: Vient d'un mot latin qui veut dire « manque de réflexion ».
  etymology: Du latin temeritas, « hasard, irréflexion ».
  etymons: [{ dictId: latin, headword: temeritas, meaning: irréflexion }]
  synonyms: [audace, hardiesse, imprudence]
  family: [téméraire, témérairement]
- headword: témoignage
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce que raconte une personne qui a vu de ses yeux ce qui s'est passé.
    2: Récit fait par quelqu'un qui a assisté à un événement.
    3: Déclaration de ce qu'on a vu ou entendu, servant à établir la vérité.
    4: Récit par lequel on se porte garant de ce qu'on a vécu, et qui peut être sincère sans être exact.
    5: Attestation d'un fait par qui l'a perçu et, par extension, marque d'un sentiment. Il demande à être cru, quand la « preuve » matérielle se vérifie.
    6: En méthode historique, trace ou récit qui renseigne sur le passé ; Marc Bloch distingue ceux qui furent destinés à informer et ceux, involontaires, qui parlent malgré eux.
    7: Attestation judiciaire et religieuse, dont le nom grec a donné « martyre », il devient après les guerres et les camps du XXe siècle un genre d'écriture et un devoir du survivant.
  childExample: Grâce au témoignage de la voisine, qui a tout vu, le voleur a été retrouvé.
  example: Pour avoir menti à la barre, il fut condamné pour faux témoignage.
  otherSenses:
    - { minLevel: 4, text: "Geste ou parole qui manifeste un sentiment, comme l'amitié ou la reconnaissance." }
  plainEtymology: Vient de « témoin », la personne qui a vu.
  etymology: Dérivé de témoigner, de témoin, issu du latin testimonium, « attestation ».
  etymons: [{ dictId: latin, headword: testimonium, meaning: attestation }]
  synonyms: [déposition, attestation, récit]
  family: [témoin, témoigner]
- headword: tempérament
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ta façon d'être depuis toujours, plutôt calme ou plutôt remuante.
    2: Caractère naturel d'une personne.
    3: Ensemble des dispositions innées qui déterminent les réactions d'un individu.
    4: Fond naturel d'un être, lié à son corps plus qu'à son éducation ; employé seul, forte personnalité.
    5: Constitution physique et affective de quelqu'un. On le reçoit de naissance, tandis que le « caractère » se forme aussi par l'expérience.
    6: En psychologie du développement, ensemble des différences précoces et assez stables de réactivité émotionnelle et de maîtrise de soi, observables dès le nourrisson.
    7: Juste mélange en latin, il nommait le dosage des quatre humeurs, qui rendait sanguin, flegmatique, bilieux ou mélancolique ; le sens de naturel a survécu à cette médecine.
  childExample: Depuis qu'elle est bébé, ma sœur a un tempérament calme.
  example: D'un tempérament fougueux, il s'emporte aussi vite qu'il pardonne.
  otherSenses:
    - { minLevel: 6, text: "En musique, manière de répartir les intervalles pour accorder un instrument." }
    - { minLevel: 6, text: "Une vente « à tempérament » se paie par versements échelonnés." }
  plainEtymology: Vient d'un mot latin qui veut dire « mélange bien dosé ».
  etymology: Du latin temperamentum, « juste proportion », de temperare, « mélanger, modérer ».
  etymons: [{ dictId: latin, headword: temperamentum, meaning: juste proportion }, { dictId: latin, headword: temperare, meaning: mélanger }]
  synonyms: [caractère, nature, naturel]
  family: [tempérer, tempérance, température]
- headword: tempérance
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Savoir s'arrêter, comme prendre deux bonbons au lieu de finir le paquet.
    2: Qualité de celui qui profite des bonnes choses sans en abuser.
    3: Modération dans les plaisirs, en particulier ceux de la table.
    4: Vertu de celui qui gouverne ses désirs au lieu de leur obéir.
    5: Juste mesure dans la jouissance. Elle règle l'usage des plaisirs, alors que l'« abstinence » y renonce.
    6: En philosophie morale, vertu cardinale qui accorde les appétits à la raison ; Aristote la distingue de la continence, où l'on résiste à des désirs restés mauvais.
    7: Cicéron rendit par ce mot la sôphrosunè grecque, maîtrise harmonieuse de soi ; les ligues du XIXe siècle en ont rétréci le sens à la lutte contre l'alcool.
  childExample: Ne prendre qu'une part de gâteau quand on en voudrait trois, c'est de la tempérance.
  example: La prudence, la justice, la force et la tempérance sont les quatre vertus cardinales.
  plainEtymology: Vient d'un verbe latin qui veut dire « garder la mesure ».
  etymology: Du latin temperantia, « modération », de temperare, « modérer ».
  etymons: [{ dictId: latin, headword: temperantia, meaning: modération }, { dictId: latin, headword: temperare, meaning: modérer }]
  synonyms: [modération, sobriété, mesure]
  family: [tempérant, intempérance, tempérer]
- headword: tempête
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌬️
  levels:
    1: Vent très fort qui casse les branches et soulève d'énormes vagues.
    2: Très mauvais temps, avec un vent violent et souvent de la pluie.
    3: Violente perturbation de l'atmosphère, marquée par des vents puissants.
    4: Déchaînement du vent et des flots, devant lequel l'homme mesure son impuissance.
    5: Vent violent et durable ; au figuré, agitation extrême. Elle se définit par le vent, l'« orage » par la foudre et le tonnerre.
    6: En météorologie marine, vent de force 10 sur l'échelle de Beaufort, soit environ 90 à 100 kilomètres par heure, lié à une dépression creuse.
    7: Le latin désignait un moment, puis le temps qu'il fait, bon ou mauvais ; seul a survécu le gros temps, épreuve obligée du héros épique depuis l'Odyssée.
  childExample: Le vent de la tempête a arraché des tuiles et couché des arbres.
  example: Pris dans la tempête, le chalutier affrontait des creux de dix mètres.
  otherSenses:
    - { minLevel: 3, text: "Explosion de cris, de protestations ou de sentiments violents." }
  plainEtymology: Vient d'un mot latin qui désignait le temps qu'il fait.
  etymology: D'une forme populaire du latin tempestas, « temps, mauvais temps », de tempus, « temps ».
  etymons: [{ dictId: latin, headword: tempestas, meaning: mauvais temps }, { dictId: latin, headword: tempus, meaning: temps }]
  synonyms: [tourmente, ouragan]
  family: [tempêter, tempétueux]
- headword: temporiser
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Attendre exprès le bon moment, comme un joueur qui garde le ballon avant de le passer.
    2: Remettre une action à plus tard pour attendre une meilleure occasion.
    3: Différer d'agir dans l'espoir de circonstances plus favorables.
    4: Gagner du temps par calcul, ce qui passe pour de l'habileté ou pour de la faiblesse.
    5: Retarder à dessein une décision. Relève d'une tactique, alors que « tergiverser » trahit l'embarras et « procrastiner » un penchant.
    6: En stratégie, refuser l'engagement décisif pour laisser l'adversaire s'user, à l'exemple de Fabius face à Hannibal.
    7: D'abord durer, passer le temps, le verbe a pris dans la langue politique le sens d'attendre son heure, faisant du délai un moyen d'action.
  childExample: Le joueur garde le ballon pour temporiser, le temps que son équipe arrive.
  example: En attendant les renforts, le général jugea habile de temporiser.
  plainEtymology: Vient d'un mot latin qui veut dire « temps ».
  etymology: Du latin médiéval temporizare, « passer le temps », de tempus, « temps ».
  etymons: [{ dictId: latin, headword: tempus, meaning: temps }]
  synonyms: [attendre, atermoyer, différer]
  childSynonyms: [attendre]
  family: [temporisation, temporisateur, temps]
- headword: tenace
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui n'abandonne jamais, comme une fourmi qui tire sa miette jusqu'au bout.
    2: Qui continue ses efforts malgré les difficultés.
    3: Qui reste fermement attaché à ses projets et ne se décourage pas.
    4: Qui ne lâche pas prise, avec une constance qu'on admire chez un allié et redoute chez un adversaire.
    5: Qui adhère fortement, d'où persévérant ou difficile à chasser. Il poursuit un but, quand le « têtu » refuse seulement de changer d'avis.
    6: Qui ne cède pas ; en science des matériaux, se dit d'un corps qui résiste à la propagation des fissures, par opposition à un corps fragile.
    7: Qui tient ferme, en latin, qu'il s'agisse de la glu, de l'avare ou du juste d'Horace ; le français a gardé l'adhérence et la constance, et oublié l'avarice.
  childExample: Emma est tenace, elle a recommencé vingt fois avant de réussir.
  example: Il fallut un enquêteur tenace pour résoudre l'affaire après quinze ans d'échecs.
  otherSenses:
    - { minLevel: 3, text: "Dont on a du mal à se débarrasser, comme une tache, une odeur ou un préjugé." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tenir ».
  etymology: Du latin tenax, « qui tient fortement », de tenere, « tenir ».
  etymons: [{ dictId: latin, headword: tenax, meaning: qui tient fortement }, { dictId: latin, headword: tenere, meaning: tenir }]
  synonyms: [persévérant, opiniâtre, obstiné]
  family: [ténacité, tenacement, tenir]
- headword: ténacité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La force de remonter sur ton vélo après chaque chute, jusqu'à y arriver.
    2: Qualité d'une personne qui n'abandonne pas.
    3: Attachement ferme et durable à un projet, en dépit des obstacles.
    4: Énergie patiente qui se nourrit des échecs au lieu de s'y briser.
    5: Fermeté à ne pas lâcher prise ; persistance, pour une odeur ou une erreur. Plus combative que la « persévérance », elle échappe au blâme qui frappe l'« entêtement ».
    6: Aptitude à tenir bon ; en mécanique de la rupture, grandeur qui mesure la résistance d'un matériau à l'avancée d'une fissure.
    7: Force de ce qui agrippe ou adhère, le mot s'est dit des substances visqueuses et de l'attachement à l'argent, avant de louer surtout la constance du vouloir.
  childExample: À force de ténacité, après cent essais, Noé a appris à jongler.
  example: Dix refus d'éditeurs n'eurent pas raison de sa ténacité.
  plainEtymology: Vient d'un mot latin qui désigne la force de tenir.
  etymology: Du latin tenacitas, dérivé de tenax, « qui tient fortement ».
  etymons: [{ dictId: latin, headword: tenacitas, meaning: force de tenir }, { dictId: latin, headword: tenax, meaning: qui tient fortement }]
  synonyms: [persévérance, opiniâtreté, acharnement]
  childSynonyms: [volonté]
  family: [tenace, tenacement, tenir]
- headword: tendresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🤗
  levels:
    1: L'amour tout doux qu'on montre avec des câlins.
    2: Sentiment d'affection qui rend doux et attentionné.
    3: Attachement affectueux qui s'exprime par la douceur des gestes et des paroles.
    4: Affection délicate et protectrice, qu'émeut la fragilité de l'être aimé.
    5: Forme douce et durable de l'amour ; par extension, indulgence complice. Elle ignore la violence et le désir de posséder propres à la « passion ».
    6: En psychanalyse, courant affectueux issu des premiers soins reçus ; Ferenczi en fait le langage de l'enfant, qu'il oppose à celui de la passion adulte.
    7: D'abord qualité de ce qui est jeune et mou, elle devient au XVIIe siècle la sensibilité du cœur, cartographiée par Madeleine de Scudéry, et même un nom de l'amour.
  childExample: Maman berce le bébé avec tendresse.
  example: Après cinquante ans de mariage, la passion avait fait place à une infinie tendresse.
  plainEtymology: Vient de l'adjectif « tendre ».
  etymology: Dérivé de l'adjectif tendre, du latin tener, « délicat, jeune ».
  etymons: [{ dictId: latin, headword: tener, meaning: délicat }]
  synonyms: [affection, douceur, attachement]
  family: [tendre, tendrement, attendrir]
- headword: ténèbres
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le noir complet, comme au fond d'une grotte sans lampe.
    2: Obscurité très profonde, qui fait souvent peur.
    3: Absence totale de lumière ; le mot s'emploie au pluriel.
    4: Nuit épaisse et menaçante, associée à la mort, au mal ou à l'inconnu.
    5: Noir profond et, au figuré, ignorance. Plus fortes que l'« obscurité », elles sont senties comme un milieu qui enveloppe.
    6: Dans le langage biblique, obscurité primordiale dont Dieu sépare la lumière, puis domaine du mal ; le manichéisme en fait un principe éternel.
    7: Pluriel hérité du latin, ce nom de la nuit profonde figurait le paganisme pour les chrétiens ; Pétrarque retourna l'image contre les siècles qui suivirent Rome.
  childExample: La torche s'éteint, et la grotte est plongée dans les ténèbres.
  example: Aucun rayon ne perce les épaisses ténèbres des abysses.
  otherSenses:
    - { minLevel: 5, register: formal, text: "État d'ignorance, ou domaine du mal." }
  plainEtymology: Vient d'un mot latin qui veut dire « obscurité ».
  etymology: Du latin tenebrae, « obscurité », déjà employé au pluriel.
  etymons: [{ dictId: latin, headword: tenebrae, meaning: obscurité }]
  synonyms: [obscurité, nuit, noir]
  family: [ténébreux, enténébrer]
- headword: tergiverser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire « peut-être, attends, je ne sais pas » pour ne pas avoir à choisir.
    2: Chercher des excuses pour ne pas se décider.
    3: User de détours pour retarder une décision ou éviter une réponse nette.
    4: Se dérober de prétexte en prétexte, au point d'impatienter ceux qui attendent.
    5: Multiplier les faux-fuyants. Ajoute à « hésiter » une part de mauvaise volonté, sans le calcul maîtrisé de « temporiser ».
    6: Éluder une décision ; dans le commentaire politique, le verbe requalifie en faiblesse ce que l'intéressé présente comme le temps de la réflexion.
    7: Tourner le dos, en latin, où le droit l'appliquait à l'accusateur qui abandonne sa poursuite ; la dérobade s'est peu à peu affaiblie en indécision prolongée.
  childExample: Arrête de tergiverser et choisis enfin, vanille ou chocolat ?
  example: Il n'est plus temps de tergiverser, répondez par oui ou par non.
  plainEtymology: Vient d'un verbe latin qui veut dire « tourner le dos ».
  etymology: Du latin tergiversari, « se dérober », de tergum, « dos », et vertere, « tourner ».
  etymons: [{ dictId: latin, headword: tergiversari, meaning: se dérober }, { dictId: latin, headword: tergum, meaning: dos }]
  synonyms: [atermoyer, louvoyer, biaiser]
  childSynonyms: [hésiter]
  family: [tergiversation]
- headword: terne
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui ne brille pas, comme une vieille pièce toute grise.
    2: Qui manque d'éclat et de couleur.
    3: Qui reflète peu la lumière et paraît sans vivacité.
    4: Privé de l'éclat qu'on attendait, comme éteint par l'usure ou la fatigue.
    5: Sans éclat et, au figuré, sans intérêt. Signale un défaut, alors que « mat » décrit un aspect qui peut être recherché.
    6: Peu éclatant ; les ornithologues qualifient ainsi un plumage aux teintes faiblement saturées, qui camoufle souvent la femelle pendant la couvaison.
    7: Tiré du verbe « ternir », et non l'inverse, l'adjectif garde l'idée d'un lustre perdu ; il suit « brillant », son contraire, dans tous ses emplois pour l'esprit et le style.
  childExample: Cette vieille cuillère est terne, frotte-la pour qu'elle brille.
  example: Un poil terne, qui a perdu son lustre, peut signaler une maladie chez le chat.
  otherSenses:
    - { minLevel: 3, text: "Sans intérêt ni originalité, en parlant d'une vie, d'une personne ou d'un style." }
  plainEtymology: Vient du verbe « ternir », enlever le brillant.
  etymology: Tiré de ternir, verbe probablement d'origine germanique.
  synonyms: [éteint, fade, pâle]
  family: [ternir, ternissement]
- headword: terreur
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 😱
  levels:
    1: Peur si énorme qu'on n'arrive plus à bouger ni à crier.
    2: Très grande peur, impossible à maîtriser.
    3: Peur extrême qui bouleverse et paralyse.
    4: Effroi qui envahit tout l'être devant une menace à laquelle on ne croit pas pouvoir échapper.
    5: Degré extrême de la peur, éprouvé ou infligé. Elle naît d'un danger, tandis que l'« horreur » est faite de répulsion.
    6: Dans la poétique classique, effroi que le spectateur ressent devant le malheur du héros, et qui forme avec la pitié le ressort de la tragédie.
    7: Nom d'une passion, la peur extrême, il devient avec la Révolution celui d'un gouvernement par la peur, que les thermidoriens érigent en système et dont ils tirent « terrorisme ».
  childExample: En voyant l'ogre, les enfants sont paralysés de terreur.
  example: Glacé de terreur, il entendait les pas de l'assassin approcher.
  otherSenses:
    - { minLevel: 3, text: "Peur qu'un pouvoir fait régner par la violence ; avec une majuscule, période de la Révolution française, en 1793 et 1794." }
    - { minLevel: 3, register: familiar, text: "Personne qui se fait craindre de tous." }
  plainEtymology: Vient d'un verbe latin qui veut dire « effrayer ».
  etymology: Du latin terror, « effroi », de terrere, « effrayer ».
  etymons: [{ dictId: latin, headword: terror, meaning: effroi }, { dictId: latin, headword: terrere, meaning: effrayer }]
  synonyms: [épouvante, effroi, frayeur]
  family: [terrible, terrifier, terroriser, terrorisme]
- headword: têtu
  partOfSpeech: adjective
  minLevel: 2
  forms: [têtue]
  levels:
    1: Qui ne veut jamais changer d'avis, comme un âne qui refuse d'avancer.
    2: Qui garde son idée quoi qu'on lui dise.
    3: Qui reste attaché à ses opinions malgré les conseils et les arguments.
    4: Qui refuse de céder, même à l'évidence ; le reproche peut se teinter d'indulgence.
    5: Obstiné par nature ; au figuré, se dit de faits qu'on ne peut nier. Nomme un caractère, quand « buté » peint plutôt une fermeture hostile.
    6: Qui ne démord pas de son idée ; le mot courant recouvre ce que la psychologie étudie comme persévérance des croyances après le démenti de leurs preuves.
    7: Formé comme « barbu » ou « ventru », il signifie proprement pourvu d'une grosse tête ; celle-ci étant le siège du vouloir, l'excès est devenu obstination.
  childExample: Mon frère est têtu comme une mule, il ne change jamais d'avis.
  example: Inutile d'argumenter, il est trop têtu pour en démordre.
  plainEtymology: Vient du mot « tête ».
  etymology: Dérivé de tête, du latin testa, « pot de terre », puis « crâne ».
  etymons: [{ dictId: latin, headword: testa, meaning: pot de terre }]
  synonyms: [entêté, obstiné, buté]
  family: [tête, entêter, entêtement]
- headword: théâtre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎭
  levels:
    1: Spectacle où des acteurs jouent une histoire sur une scène, juste devant toi.
    2: Art de jouer des histoires devant un public.
    3: Art de représenter une action au moyen de comédiens ; genre littéraire des textes écrits pour la scène.
    4: Art vivant où un texte prend corps devant des spectateurs qui acceptent de croire à l'illusion.
    5: Art de la représentation scénique et, péjorativement, attitude affectée. Il montre l'action au présent, alors que le « récit » la rapporte par un narrateur.
    6: Pour la sémiologie, art scénique fondé sur une double énonciation, où chaque réplique s'adresse à la fois à un personnage et au public.
    7: Lieu d'où l'on regarde, le mot grec nommait les gradins ; il s'est étendu à la scène, à l'art dramatique, puis au monde, où chacun tiendrait un rôle.
  childExample: Notre classe joue une pièce de théâtre sur une vraie scène.
  example: Auteur, acteur et chef de troupe, Molière consacra sa vie au théâtre.
  otherSenses:
    - { minLevel: 1, text: "Bâtiment avec une scène et des fauteuils, où l'on va voir des spectacles." }
    - { minLevel: 4, text: "Ensemble des pièces d'un auteur ou d'une époque." }
    - { minLevel: 4, text: "Lieu où se déroule un événement marquant." }
  plainEtymology: Vient d'un mot grec qui veut dire « endroit d'où l'on regarde ».
  etymology: Du latin theatrum, pris au grec θέατρον, de θεάομαι, « regarder ».
  etymons: [{ dictId: latin, headword: theatrum, meaning: théâtre }, { dictId: greek, headword: θέατρον, meaning: lieu de spectacle }, { dictId: greek, headword: θεάομαι, meaning: regarder }]
  synonyms: [scène, art dramatique]
  family: [théâtral, théâtralité, amphithéâtre]
- headword: théocratie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Pays où ce sont les chefs de la religion qui commandent.
    2: Gouvernement exercé au nom de Dieu par des chefs religieux.
    3: Régime dans lequel le pouvoir, censé venir de Dieu, appartient à ses représentants.
    4: Régime où la loi religieuse tient lieu de loi civile, si bien que l'opposition y devient impiété.
    5: Gouvernement par l'autorité sacerdotale. Le religieux y domine le politique, à l'inverse du « césaropapisme », où le prince régit l'Église.
    6: Pouvoir exercé au nom de Dieu ; les médiévistes qualifient de pontificale la prétention des papes, de Grégoire VII à Boniface VIII, à juger les rois.
    7: Flavius Josèphe forgea le mot pour la constitution de Moïse, où Dieu seul est souverain ; repris par Spinoza, il désigne chez les Lumières la domination des prêtres.
  childExample: Un pays gouverné par des prêtres est une théocratie.
  example: Dirigé par le pape, l'État du Vatican est une théocratie.
  plainEtymology: Formé de deux mots grecs qui veulent dire « dieu » et « pouvoir ».
  etymology: Du grec θεοκρατία, de θεός, « dieu », et κράτος, « pouvoir ».
  etymons: [{ dictId: greek, headword: θεοκρατία, meaning: gouvernement de Dieu }, { dictId: greek, headword: θεός, meaning: dieu }, { dictId: greek, headword: κράτος, meaning: pouvoir }]
  family: [théocratique, théocrate]
- headword: théodicée
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Réponse à la question « si Dieu est bon, pourquoi y a-t-il des malheurs ? ».
    2: Réflexion qui cherche à expliquer pourquoi un Dieu bon permet le mal.
    3: Justification de la bonté de Dieu malgré l'existence du mal.
    4: Plaidoyer rationnel en faveur de la justice divine, auquel on reproche de rendre la souffrance acceptable.
    5: Doctrine conciliant le mal avec la toute-puissance et la bonté divines. Elle répond à une seule objection, quand l'« apologétique » défend la foi entière.
    6: Justification religieuse du mal ; Weber étend la notion à toute explication de l'écart entre mérite et destinée, dont le karma offre la forme la plus cohérente.
    7: Créé par Leibniz pour ses Essais de 1710, le mot nomme la défense de Dieu au procès du mal ; raillée dans Candide, l'entreprise est déclarée vouée à l'échec par Kant.
  childExample: Une théodicée essaie d'expliquer pourquoi Dieu laisse arriver des malheurs.
  example: La théodicée de Leibniz justifie Dieu en soutenant qu'il a créé le meilleur des mondes possibles.
  plainEtymology: Formé de deux mots grecs qui veulent dire « dieu » et « justice ».
  etymology: Mot créé par Leibniz sur le grec θεός, « dieu », et δίκη, « justice ».
  etymons: [{ dictId: greek, headword: θεός, meaning: dieu }, { dictId: greek, headword: δίκη, meaning: justice }]
- headword: théorème
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 📐
  levels:
    1: Règle sur les nombres ou les triangles, dont on a prouvé qu'elle marche à tous les coups.
    2: Règle de mathématiques que l'on a démontrée.
    3: Proposition mathématique établie par une démonstration.
    4: Énoncé dont la vérité découle nécessairement d'hypothèses admises, et qui sert à en prouver d'autres.
    5: Proposition démontrée dans une théorie. S'oppose à l'« axiome », admis sans preuve, et à la « conjecture », qui attend la sienne.
    6: En logique, formule dérivable des axiomes par les règles d'un système ; Gödel a montré que certaines vérités arithmétiques échappent à ce statut dans toute axiomatique cohérente et effective.
    7: Spectacle, puis objet de contemplation en grec, il désigne dans la tradition d'Euclide la proposition à démontrer, par opposition au problème, qui demande de construire une figure.
  childExample: Ma grande sœur apprend le théorème de Pythagore sur les triangles rectangles.
  example: Une fois démontrée, une conjecture devient un théorème.
  plainEtymology: Vient d'un mot grec qui veut dire « ce que l'on observe ».
  etymology: Du latin theorema, pris au grec θεώρημα, « objet d'étude », de θεωρέω, « contempler ».
  etymons: [{ dictId: latin, headword: theorema, meaning: proposition }, { dictId: greek, headword: θεώρημα, meaning: objet d'étude }]
  synonyms: [proposition]
  family: [théorie, théorique]
