- headword: député
  domain: constitutional
  minLevel: 2
  plain: Personne élue par les citoyens pour voter les lois à l'Assemblée nationale.
  licence: Membre de l'Assemblée nationale, élu pour cinq ans au scrutin uninominal majoritaire à deux tours. Bien que désigné dans une circonscription, il représente la nation entière.
  articles: [const 24]
  contrasts: [sénateur]
  related: [Assemblée nationale, Parlement]
- headword: sénateur
  domain: constitutional
  minLevel: 2
  plain: Personne choisie surtout par des élus locaux pour voter les lois au palais du Luxembourg.
  licence: Membre de la seconde chambre, élu pour six ans au suffrage indirect par un collège de grands électeurs. Le scrutin est majoritaire ou proportionnel selon le nombre de sièges.
  articles: [const 24]
  contrasts: [député]
  related: [Sénat, grand électeur]
- headword: suppléant
  domain: constitutional
  minLevel: 3
  plain: Personne élue en même temps qu'une autre pour la remplacer si elle ne peut plus exercer son mandat.
  licence: Personne élue avec un parlementaire pour le remplacer notamment en cas de décès ou d'entrée au Gouvernement. Dans ce dernier cas, le remplacement est temporaire depuis 2008.
  articles: [const 25]
  related: [député, élection partielle]
- headword: bicamérisme
  domain: constitutional
  minLevel: 4
  plain: Organisation d'un Parlement en deux assemblées, comme l'Assemblée nationale et le Sénat.
  licence: Division du Parlement en deux chambres désignées différemment. Il est égalitaire ou inégalitaire selon que leurs pouvoirs sont ou non identiques.
  articles: [const 24]
  variants: [bicaméralisme]
  contrasts: [monocamérisme]
  related: [Parlement]
- headword: monocamérisme
  domain: constitutional
  minLevel: 5
  plain: Organisation d'un Parlement qui ne compte qu'une seule assemblée pour voter les lois.
  licence: Système dans lequel le Parlement est formé d'une chambre unique. La France l'a retenu notamment dans les Constitutions de 1791 et de 1848.
  variants: [monocaméralisme]
  contrasts: [bicamérisme]
  related: [Parlement]
- headword: Congrès du Parlement
  domain: constitutional
  minLevel: 4
  plain: Réunion de tous les députés et sénateurs à Versailles, surtout pour modifier la Constitution.
  licence: Réunion des deux assemblées pour approuver un projet de révision aux trois cinquièmes des suffrages exprimés, ou pour entendre une déclaration du chef de l'État.
  articles: [const 89, const 18]
  related: [révision constitutionnelle, Parlement]
- headword: législature
  domain: constitutional
  minLevel: 4
  plain: Période qui sépare deux élections générales des députés, normalement cinq ans.
  licence: Durée du mandat collectif d'une assemblée, de son élection à son renouvellement. Elle est de cinq ans pour l'Assemblée nationale, sauf dissolution.
  contrasts: [session ordinaire]
  related: [Assemblée nationale]
- headword: session ordinaire
  domain: constitutional
  minLevel: 5
  plain: Période de l'année, d'octobre à juin, pendant laquelle le Parlement se réunit normalement.
  licence: Période annuelle durant laquelle le Parlement siège de plein droit, du début d'octobre à la fin de juin. Unique depuis 1995, elle compte en principe cent vingt jours de séance au plus.
  articles: [const 28]
  contrasts: [session extraordinaire]
  related: [Parlement]
- headword: session extraordinaire
  domain: constitutional
  minLevel: 5
  plain: Réunion du Parlement en dehors de sa période habituelle, par exemple en juillet, pour examiner des textes précis.
  licence: Réunion du Parlement sur un ordre du jour déterminé, à la demande du Premier ministre ou de la majorité des députés. Un décret présidentiel l'ouvre et la clôt.
  articles: [const 29, const 30]
  contrasts: [session ordinaire]
  related: [ordre du jour]
- headword: règlement des assemblées
  domain: constitutional
  minLevel: 5
  plain: Texte par lequel les députés ou les sénateurs fixent eux-mêmes leur organisation et le déroulement de leurs débats.
  licence: Résolution par laquelle chaque chambre fixe son organisation, sa procédure et sa discipline. Obligatoirement soumis au Conseil constitutionnel, il n'a pas lui-même valeur constitutionnelle.
  articles: [const 61]
  related: [résolution parlementaire, rappel au règlement]
- headword: groupe parlementaire
  domain: constitutional
  minLevel: 4
  plain: Ensemble de députés ou de sénateurs qui se rassemblent parce qu'ils partagent les mêmes idées politiques.
  licence: Formation réunissant par affinités politiques au moins quinze députés ou dix sénateurs. Elle commande la répartition du temps de parole et des sièges en commission.
  articles: [const 51-1]
  contrasts: [commission permanente]
  related: [parti politique, non-inscrit]
- headword: non-inscrit
  domain: constitutional
  minLevel: 5
  plain: Député ou sénateur qui ne fait partie d'aucun groupe politique de son assemblée.
  licence: Parlementaire qui n'est ni membre d'un groupe ni apparenté à l'un d'eux. Il garde ses droits individuels de vote et d'amendement, sans les prérogatives réservées aux groupes.
  related: [groupe parlementaire]
- headword: opposition parlementaire
  domain: constitutional
  minLevel: 3
  plain: Ensemble des élus d'une assemblée qui ne soutiennent pas le Gouvernement et critiquent sa politique.
  licence: Ensemble des groupes d'une assemblée qui se déclarent hostiles à la majorité. Ils ont des droits spécifiques, dont la présidence de la commission des finances.
  articles: [const 51-1]
  related: [groupe parlementaire, niche parlementaire]
- headword: commission permanente
  domain: constitutional
  minLevel: 5
  plain: Équipe de députés ou de sénateurs spécialisée dans un domaine, qui étudie les textes avant leur discussion par tous.
  licence: Formation spécialisée d'une assemblée, chargée de préparer le débat législatif et de contrôler le Gouvernement. Il en existe huit au plus par chambre, et leur texte sert en principe de base en séance.
  articles: [const 42, const 43]
  contrasts: [commission d'enquête parlementaire]
  related: [Parlement]
- headword: commission d'enquête parlementaire
  domain: constitutional
  minLevel: 4
  plain: Équipe temporaire de députés ou de sénateurs qui interroge des témoins pour faire la lumière sur une affaire.
  licence: Formation créée pour six mois au plus par une assemblée afin de s'informer sur des faits ou sur un service public. Elle auditionne sous serment, mais ne peut empiéter sur des poursuites judiciaires.
  articles: [const 51-2]
  contrasts: [commission permanente]
  related: [Parlement]
- headword: commission mixte paritaire
  domain: constitutional
  minLevel: 4
  plain: Réunion de sept députés et de sept sénateurs chargés de trouver un compromis sur un texte de loi.
  licence: Organe composé de sept députés et de sept sénateurs, chargé de proposer un texte sur les dispositions restant en discussion. Son échec permet au Gouvernement de donner le dernier mot à l'Assemblée.
  articles: [const 45]
  acronym: CMP
  related: [navette parlementaire, lecture définitive]
- headword: conférence des présidents
  domain: constitutional
  minLevel: 6
  plain: Réunion des principaux responsables d'une assemblée, qui organise le calendrier de ses travaux.
  licence: Organe réunissant les dirigeants d'une assemblée, de ses groupes et de ses commissions, en présence du Gouvernement, pour établir l'ordre du jour et organiser les débats.
  related: [ordre du jour]
- headword: questeur
  domain: constitutional
  minLevel: 6
  plain: Député ou sénateur chargé de gérer l'argent, le personnel et les bâtiments de son assemblée.
  licence: Membre du bureau d'une assemblée parlementaire chargé de sa gestion financière et administrative. Chaque chambre en compte trois.
  related: [Parlement]
- headword: ordre du jour
  domain: constitutional
  minLevel: 3
  plain: Liste des sujets qu'une assemblée prévoit d'examiner pendant sa réunion.
  licence: Liste des questions inscrites aux séances d'un organe délibérant. Au Parlement, sa fixation est partagée depuis la révision de 2008, deux semaines sur quatre restant réservées au Gouvernement.
  articles: [const 48]
  related: [conférence des présidents]
- headword: niche parlementaire
  domain: constitutional
  minLevel: 5
  plain: Journée où un groupe d'opposition ou un petit groupe choisit les textes dont l'assemblée va débattre.
  licence: Jour de séance mensuel dont le programme est fixé à l'initiative des groupes d'opposition et des groupes minoritaires.
  articles: [const 48]
  related: [ordre du jour, proposition de loi]
- headword: initiative des lois
  domain: constitutional
  minLevel: 4
  plain: Droit de soumettre un nouveau texte au vote du Parlement.
  licence: Droit de déclencher la procédure législative par le dépôt d'un texte. Il appartient concurremment au Premier ministre et à chaque parlementaire.
  articles: [const 39]
  related: [projet de loi, proposition de loi]
- headword: projet de loi
  domain: constitutional
  minLevel: 3
  plain: Texte que le Gouvernement prépare et demande au Parlement de voter.
  licence: Texte législatif déposé par le Premier ministre, après avis du Conseil d'État et délibération en Conseil des ministres. Il est en principe accompagné d'une étude d'impact.
  articles: [const 39]
  contrasts: [proposition de loi]
  related: [initiative des lois]
- headword: proposition de loi
  domain: constitutional
  minLevel: 3
  plain: Texte qu'un député ou un sénateur rédige et demande au Parlement de voter.
  licence: Texte législatif déposé par un ou plusieurs parlementaires. Il est irrecevable s'il diminue les ressources publiques ou s'il crée ou aggrave une charge publique.
  articles: [const 39, const 40]
  contrasts: [projet de loi]
  related: [initiative des lois]
- headword: exposé des motifs
  domain: constitutional
  minLevel: 5
  plain: Introduction dans laquelle l'auteur d'un texte de loi explique pourquoi il le propose.
  licence: Présentation des raisons et des objectifs d'un projet ou d'une proposition de loi, placée avant ses articles. Non soumise au vote, elle n'a pas de valeur normative.
  related: [travaux préparatoires]
- headword: navette parlementaire
  domain: constitutional
  minLevel: 3
  plain: Allers-retours d'un texte entre les députés et les sénateurs, jusqu'à ce qu'ils se mettent d'accord.
  licence: Examen successif d'un texte par les deux assemblées en vue de son adoption en termes identiques. Seuls les articles encore en désaccord restent en discussion.
  articles: [const 45]
  related: [commission mixte paritaire, première lecture]
- headword: première lecture
  domain: constitutional
  minLevel: 4
  plain: Étape où chaque assemblée examine et vote un texte de loi qu'elle n'avait encore jamais discuté.
  licence: Examen initial d'un texte par chacune des assemblées. Tout amendement ayant un lien, même indirect, avec le texte déposé ou transmis y est en principe recevable.
  articles: [const 45]
  contrasts: [lecture définitive]
  related: [navette parlementaire]
- headword: lecture définitive
  domain: constitutional
  minLevel: 5
  plain: Dernier vote, par lequel les députés adoptent seuls un texte malgré le désaccord des sénateurs.
  licence: Ultime examen par lequel l'Assemblée nationale, à la demande du Gouvernement, statue seule après l'échec de la conciliation et un nouvel examen dans chaque chambre.
  articles: [const 45]
  synonyms: [dernier mot]
  contrasts: [première lecture]
  related: [commission mixte paritaire]
- headword: procédure accélérée
  domain: constitutional
  minLevel: 5
  plain: Moyen pour le Gouvernement de faire voter une loi plus vite, en réduisant les allers-retours entre les assemblées.
  licence: Modalité d'examen permettant de réunir une commission mixte paritaire après une seule lecture par chambre et d'écarter les délais minimaux. Les deux conférences des présidents peuvent s'y opposer conjointement.
  articles: [const 42, const 45]
  related: [navette parlementaire]
- headword: vote bloqué
  domain: constitutional
  minLevel: 5
  plain: Moyen pour le Gouvernement d'obliger une assemblée à accepter ou rejeter un texte en une fois, avec les seules modifications qu'il accepte.
  licence: Procédure par laquelle le Gouvernement impose à une assemblée de se prononcer en une seule fois sur tout ou partie d'un texte, avec les seuls amendements qu'il retient.
  articles: [const 44]
  contrasts: ["article 49, alinéa 3"]
  related: [parlementarisme rationalisé]
- headword: sous-amendement
  domain: constitutional
  minLevel: 6
  plain: Retouche proposée à une modification qui est elle-même en discussion au Parlement.
  licence: Proposition tendant à modifier non le texte en discussion, mais une modification présentée à celui-ci. Elle ne peut en contredire le sens et échappe aux délais de dépôt.
  related: [amendement]
- headword: règle de l'entonnoir
  domain: constitutional
  minLevel: 6
  plain: Principe selon lequel, au fil des allers-retours d'un texte, on ne discute plus que des points encore en désaccord.
  licence: Principe n'admettant, après la première lecture, que les amendements en relation directe avec une disposition restant en discussion. Sont réservés le respect de la Constitution, la coordination et les erreurs matérielles.
  related: [amendement, navette parlementaire]
- headword: cavalier législatif
  domain: constitutional
  minLevel: 5
  plain: Article glissé dans une loi alors qu'il n'a aucun rapport avec son sujet.
  licence: Disposition introduite par amendement sans lien, même indirect, avec le texte déposé ou transmis. Le Conseil constitutionnel la censure d'office, sans juger son contenu.
  articles: [const 45]
  related: [amendement, cavalier social, cavalier budgétaire]
- headword: cavalier social
  domain: constitutional
  minLevel: 6
  plain: Article glissé dans le budget annuel de l'assurance maladie et des retraites, alors qu'il n'y a pas sa place.
  licence: Disposition étrangère au domaine des lois de financement de la sécurité sociale, faute notamment d'effet suffisant sur les comptes des régimes. Le Conseil constitutionnel la censure.
  related: [cavalier législatif, cavalier budgétaire]
- headword: irrecevabilité financière
  domain: constitutional
  minLevel: 5
  plain: Interdiction pour les députés et les sénateurs de proposer une mesure qui augmente les dépenses publiques ou réduit les recettes.
  licence: Obstacle opposé aux initiatives parlementaires qui diminuent les ressources publiques ou créent ou aggravent une charge. Une perte de recettes peut être compensée par un gage, mais non une dépense.
  articles: [const 40]
  related: [amendement, proposition de loi]
- headword: question préalable
  domain: constitutional
  minLevel: 6
  plain: Demande par laquelle des sénateurs proposent d'écarter un texte sans même en examiner les articles.
  licence: Motion tendant à faire décider qu'il n'y a pas lieu de délibérer, et dont l'adoption vaut rejet du texte. Elle ne subsiste sous ce nom qu'au Sénat.
  otherSenses: [{ domain: procedure, text: "Point que le juge doit trancher avant la question principale et qui relève de sa propre compétence." }]
  related: [motion de rejet préalable]
- headword: motion de rejet préalable
  domain: constitutional
  minLevel: 5
  plain: Demande par laquelle des députés proposent de repousser un texte avant d'en examiner les articles.
  licence: Procédure propre à l'Assemblée nationale, tendant à faire reconnaître qu'un texte est inconstitutionnel ou qu'il n'y a pas lieu d'en délibérer. Son adoption n'arrête pas la navette.
  contrasts: [motion de censure]
  related: [question préalable]
- headword: obstruction parlementaire
  domain: constitutional
  minLevel: 4
  plain: Tactique d'élus qui font traîner un débat, par exemple en déposant des milliers d'amendements.
  licence: Usage massif des droits de parole, d'amendement et d'incident de séance afin de retarder ou d'empêcher l'adoption d'un texte. Le temps législatif programmé vise à la contenir.
  related: [amendement, rappel au règlement]
- headword: rappel au règlement
  domain: constitutional
  minLevel: 6
  plain: Courte prise de parole d'un élu pour signaler que les règles du débat ne sont pas respectées.
  licence: Intervention prioritaire et brève par laquelle un parlementaire conteste le déroulement de la séance au regard des règles de son assemblée.
  related: [règlement des assemblées]
- headword: question au Gouvernement
  domain: constitutional
  minLevel: 4
  plain: Demande d'explication sur l'actualité, posée à voix haute par un élu à un ministre, qui répond aussitôt.
  licence: Interrogation orale d'actualité adressée à un ministre lors d'une séance hebdomadaire, sans dépôt préalable de son texte. Elle n'est suivie d'aucun vote.
  articles: [const 48]
  contrasts: [question écrite]
  related: [Parlement]
- headword: question écrite
  domain: constitutional
  minLevel: 5
  plain: Demande de renseignement qu'un député ou un sénateur envoie à un ministre, et qui est publiée avec sa réponse.
  licence: Demande d'information adressée hors séance par un parlementaire à un ministre et publiée au Journal officiel. La réponse n'a en principe pas de valeur normative.
  contrasts: [question au Gouvernement]
  related: [Parlement]
- headword: résolution parlementaire
  domain: constitutional
  minLevel: 5
  plain: Texte voté par une seule assemblée pour donner son opinion ou s'organiser, sans créer de loi.
  licence: Acte non législatif adopté par une seule chambre pour régler son fonctionnement ou exprimer un avis. Il ne peut ni mettre en cause la responsabilité du Gouvernement ni lui adresser d'injonction.
  articles: [const 34-1]
  contrasts: [loi]
  related: [règlement des assemblées]
- headword: immunité parlementaire
  domain: constitutional
  minLevel: 4
  plain: Ensemble des protections dont bénéficient députés et sénateurs face à la justice, pour exercer librement leur mandat.
  licence: Ensemble des garanties protégeant les membres des assemblées contre les actions judiciaires, dans l'intérêt de leur mandat. Elle comprend l'irresponsabilité et l'inviolabilité.
  articles: [const 26]
  related: [irresponsabilité parlementaire, inviolabilité parlementaire]
- headword: irresponsabilité parlementaire
  domain: constitutional
  minLevel: 5
  plain: Règle qui interdit de poursuivre un député ou un sénateur pour ses paroles et ses votes dans son assemblée.
  licence: Immunité de fond, perpétuelle et insusceptible de levée, couvrant les opinions et votes émis par un député ou un sénateur dans l'exercice de ses fonctions.
  articles: [const 26]
  contrasts: [inviolabilité parlementaire]
  related: [immunité parlementaire]
- headword: inviolabilité parlementaire
  domain: constitutional
  minLevel: 5
  plain: Règle qui interdit en principe d'arrêter un député ou un sénateur sans l'accord du bureau de son assemblée.
  licence: Immunité de procédure subordonnant à l'autorisation du bureau toute mesure privant un député ou un sénateur de liberté ou la restreignant. Elle cède en cas de flagrance ou de condamnation définitive.
  articles: [const 26]
  contrasts: [irresponsabilité parlementaire]
  related: [immunité parlementaire]
- headword: mandat représentatif
  domain: constitutional
  minLevel: 5
  plain: Mission d'un élu qui décide librement, sans être obligé de suivre les consignes de ses électeurs.
  licence: Mission générale, libre et irrévocable par laquelle l'élu exprime la volonté de la nation entière, sans être juridiquement lié par ses promesses.
  articles: [const 27]
  contrasts: [mandat impératif]
  related: [souveraineté nationale]
- headword: mandat impératif
  domain: constitutional
  minLevel: 5
  plain: Mission d'un élu obligé de voter comme ses électeurs le lui ont demandé, sous peine d'être renvoyé.
  licence: Mission liant l'élu aux instructions de ses électeurs, qui peuvent le révoquer. La Constitution le déclare nul pour les parlementaires.
  articles: [const 27]
  contrasts: [mandat représentatif]
  related: [souveraineté populaire]
- headword: cumul des mandats
  domain: constitutional
  minLevel: 4
  plain: Fait, pour une même personne, d'occuper en même temps plusieurs postes d'élu.
  licence: Exercice simultané de plusieurs fonctions électives. Les lois de 2014, applicables à partir de 2017, ont interdit à un parlementaire de diriger un exécutif local.
  related: [incompatibilité]
- headword: loi constitutionnelle
  domain: constitutional
  minLevel: 5
  plain: Texte qui modifie la règle suprême du pays, adopté par référendum ou par les parlementaires réunis à Versailles.
  licence: Texte révisant la norme suprême selon la procédure spéciale prévue par celle-ci, et qui en acquiert la valeur. Il échappe au contrôle du juge.
  articles: [const 89]
  contrasts: [loi organique, loi ordinaire]
  related: [révision constitutionnelle]
- headword: loi ordinaire
  domain: constitutional
  minLevel: 5
  plain: Texte voté par le Parlement selon la procédure habituelle, sans condition particulière.
  licence: Texte adopté par le Parlement selon la procédure législative de droit commun. Son contrôle par le Conseil constitutionnel n'est que facultatif.
  articles: [const 34, const 61]
  contrasts: [loi organique, loi constitutionnelle]
  related: [loi]
- headword: loi référendaire
  domain: constitutional
  minLevel: 5
  plain: Texte adopté directement par les citoyens, qui ont répondu oui lors d'un vote national.
  licence: Texte législatif adopté directement par le peuple. Le Conseil constitutionnel refuse de le contrôler, y voyant l'expression directe de la souveraineté nationale (6 novembre 1962).
  articles: [const 11]
  related: [référendum, loi]
- headword: loi d'habilitation
  domain: constitutional
  minLevel: 5
  plain: Texte par lequel le Parlement permet au Gouvernement de fixer à sa place certaines règles, pendant un temps limité.
  licence: Texte autorisant le Gouvernement, à sa demande, à prendre par ordonnances des mesures de nature législative. Il en précise le domaine, la finalité et les délais.
  articles: [const 38]
  contrasts: [loi de ratification]
  related: [ordonnance]
- headword: loi de ratification
  domain: constitutional
  minLevel: 5
  plain: Texte par lequel le Parlement approuve après coup une ordonnance prise par le Gouvernement.
  licence: Texte par lequel le Parlement approuve une ordonnance et lui confère rétroactivement valeur législative. Depuis 2008, cette approbation doit être expresse.
  articles: [const 38]
  contrasts: [loi d'habilitation]
  related: [ordonnance]
- headword: loi de validation
  domain: constitutional
  minLevel: 6
  plain: Texte voté pour sauver après coup des actes irréguliers que les juges risquaient d'annuler.
  licence: Texte mettant rétroactivement des actes irréguliers à l'abri de la contestation. Il exige un motif impérieux d'intérêt général et doit respecter les décisions passées en force de chose jugée.
  articles: [ddhc 16]
  related: [non-rétroactivité des lois]
- headword: loi de programmation
  domain: constitutional
  minLevel: 5
  plain: Texte qui fixe pour plusieurs années les objectifs de l'État dans un domaine, comme l'armée ou la justice.
  licence: Texte déterminant les objectifs de l'action de l'État, souvent avec une trajectoire pluriannuelle de moyens. Ses prévisions de crédits ne lient pas le législateur financier.
  articles: [const 34]
  contrasts: [loi de finances]
  related: [loi-cadre]
- headword: loi-cadre
  domain: constitutional
  minLevel: 5
  plain: Texte qui pose seulement les grandes lignes d'une réforme et laisse le Gouvernement en fixer les détails.
  licence: Texte se bornant à poser les principes d'une réforme et renvoyant largement à des décrets. Le procédé a marqué la Quatrième République.
  related: [décret-loi, loi de programmation]
- headword: décret-loi
  domain: constitutional
  minLevel: 5
  plain: Ancien type de texte par lequel le Gouvernement, avec la permission du Parlement, modifiait lui-même la législation.
  licence: Acte pris par le Gouvernement sur habilitation des chambres, sous les Troisième et Quatrième Républiques, et capable de modifier des textes législatifs. Il est l'ancêtre des ordonnances.
  related: [ordonnance, loi d'habilitation]
- headword: loi mémorielle
  domain: constitutional
  minLevel: 5
  plain: Texte par lequel le Parlement prend officiellement position sur un événement du passé, comme l'esclavage.
  licence: Texte énonçant un point de vue officiel sur un fait historique, telle la reconnaissance du génocide arménien en 2001. Sa portée normative et sa compatibilité avec la liberté d'expression sont discutées.
  related: [loi, liberté d'expression]
- headword: loi du pays
  domain: constitutional
  minLevel: 6
  plain: Texte voté par les élus de Nouvelle-Calédonie ou de Polynésie dans des domaines qui relèvent ailleurs du Parlement.
  licence: Acte du congrès de la Nouvelle-Calédonie ayant valeur législative et relevant du Conseil constitutionnel. En Polynésie française, l'acte du même nom reste administratif et relève du Conseil d'État.
  articles: [const 77]
  related: [collectivités d'outre-mer]
- headword: délégalisation
  domain: constitutional
  minLevel: 6
  plain: Procédure qui permet au Gouvernement de modifier par décret un texte que le Parlement a voté en dehors de son domaine.
  licence: Reconnaissance du caractère réglementaire d'une disposition de forme législative, qui permet de la modifier par décret. Elle relève du Conseil constitutionnel pour les textes postérieurs à la Constitution de 1958.
  articles: [const 37]
  related: [domaine de la loi, pouvoir réglementaire]
